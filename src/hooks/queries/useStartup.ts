import { useQuery } from '@tanstack/react-query';

import { migrateDatabase } from '@/db/migrate';
import { findProfile } from '@/db/profileRepository';
import { useServices } from '@/services/appServices';
import { loadSettings } from '@/store/settingsStore';

export { NewerDatabaseError } from '@/db/migrate';

/** Opens and migrates the database and loads the settings. A failure never resets either. */
export function useStartup() {
  const { database, settingsStorage } = useServices();
  return useQuery({
    queryKey: ['startup'],
    queryFn: async () => {
      await Promise.all([migrateDatabase(database), loadSettings(settingsStorage)]);
      return { hasProfile: (await database.runExclusive(findProfile)) !== null };
    },
  });
}
