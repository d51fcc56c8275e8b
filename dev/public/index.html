<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Cairnbook</title>
        <link rel="icon" href="/favicon.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            html {
                color-scheme: dark;
                background: #09090b;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            * {
                scrollbar-width: none;
                text-rendering: geometricPrecision;
            }
            /* As on a phone, a field has no focus outline, and a note grows with its text. */
            input,
            textarea {
                outline: none;
            }
            textarea {
                field-sizing: content;
            }
            /* Inactive screens keep their layout, as on a phone. Otherwise lists measure zero. */
            #root [style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script>
            // The first access blocks until the browser has loaded its storage. Here, that wait
            // overlaps the bundle's download. A phone reads storage on another thread.
            localStorage.length;
        </script>
    </body>
</html>
