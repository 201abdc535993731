import escape from 'lodash/escape';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const write = (value) => {
  if (value instanceof Markup) return value.source;
  return Array.isArray(value) ? value.map(write).join('') : escape(value || '');
};

/** A template whose values are all written as text, except other templates. Lists are joined, and falsy values left out. */
export const markup = (strings, ...values) => new Markup(strings.reduce((source, string, index) => source + write(values[index - 1]) + string));

/** For the planner's own constants only. */
export const trusted = (source) => new Markup(source);
