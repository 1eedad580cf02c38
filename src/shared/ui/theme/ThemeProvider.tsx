import { colorScheme } from 'nativewind';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useServices } from '@/shared/ports';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

interface ThemeSetting {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
}

const STORE_NAME = 'appearance';
const PREFERENCE_KEY = 'theme';

const ThemeContext = createContext<ThemeSetting | null>(null);

/** Applies the theme chosen on this device, and stores a new choice. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { storage } = useServices();
  const store = useMemo(() => storage.open(STORE_NAME), [storage]);
  const [preference, setPreference] = useState<ThemePreference>('system');

  useEffect(() => {
    void store
      .getItem(PREFERENCE_KEY)
      .then(stored => setPreference(THEME_PREFERENCES.find(name => name === stored) ?? 'system'));
  }, [store]);

  useEffect(() => colorScheme.set(preference), [preference]);

  const setting = useMemo<ThemeSetting>(
    () => ({
      preference,
      setPreference: next => {
        setPreference(next);
        void store.setItem(PREFERENCE_KEY, next);
      },
    }),
    [preference, store],
  );

  return <ThemeContext.Provider value={setting}>{children}</ThemeContext.Provider>;
}

export function useThemePreference(): ThemeSetting {
  const setting = useContext(ThemeContext);
  if (!setting) throw new Error('useThemePreference requires a ThemeProvider ancestor');
  return setting;
}
