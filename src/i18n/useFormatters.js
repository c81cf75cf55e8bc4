import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** Returns `formatList` and the functions of numberFormatters.js and dateFormatters.js. */
export function useFormatters() {
  return useContext(FormattersContext);
}
