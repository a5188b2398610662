/**
 * The platform services that an entry point passes to <App>:
 *   storage    getItem, setItem and removeItem, as in AsyncStorage
 *   clipboard  setString(text)
 *   share      share({message})
 *   splash     hide()
 */
import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
