/** Changes the time zone as it changes under Hermes: new formatters follow it, `Date` does not. */

const { DateTimeFormat } = Intl;

export function setSystemTimeZone(timeZone) {
    Intl.DateTimeFormat = function createFormatter(locale, options) {
        return new DateTimeFormat(locale, { timeZone, ...options });
    };
}

afterEach(() => {
    Intl.DateTimeFormat = DateTimeFormat;
});
