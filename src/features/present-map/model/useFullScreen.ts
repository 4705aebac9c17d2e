import { useEffect } from 'react';
import { StatusBar } from 'react-native';

/** Hides the status bar while the component is mounted. Only a browser calls `_onExit`. */
export function useFullScreen(_onExit: () => void): void {
  useEffect(() => {
    const entry = StatusBar.pushStackEntry({ hidden: true, animated: true });
    return () => StatusBar.popStackEntry(entry);
  }, []);
}
