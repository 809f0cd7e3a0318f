import { useStore } from 'zustand';
import { useServices } from '../../context';

export const useSession = () => useStore(useServices().session.state);

/** The signed-in account and its organization. Null while signed out. */
export const useProfile = () => useSession().profile;
