import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useAccount = () => useContext(AccountContext);

/** The signed-in account's Workspace; null for a guest. */
export const useWorkspace = () => useContext(WorkspaceContext);

export const useStore = (Store, key) => useWorkspace().store(Store, key);
