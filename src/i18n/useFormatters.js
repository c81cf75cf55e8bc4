import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** Returns the functions of numberFormatters.js and dateFormatters.js. */
export function useFormatters() {
  return useContext(FormattersContext);
}
