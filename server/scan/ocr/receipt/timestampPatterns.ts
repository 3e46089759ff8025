export const DATE_PATTERN = /(?:20\d\d|(?<!\d)\d\d?) ?([-./]) ?[0-3]?\d ?\1 ?\d\d|\d\d年 ?\d\d?月/;
export const TIME_PATTERN = /\d:[0-5]\d/;
