/** An attachment's type in a mail. RFC 6047 has that of a calendar file repeat its METHOD. */
export const mediaTypeOf = ({ type, method }) => (method ? `${type}; method=${method}` : type);
