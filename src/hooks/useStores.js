import {createContext, useContext} from 'react';

export const StoresContext = createContext(null);

/** @returns {import('../models/RootStore').RootStore} */
export function useStores() {
  return useContext(StoresContext);
}
