import { AboutScreen } from '@/screens/me/AboutScreen';
import { DeleteAllScreen } from '@/screens/me/DeleteAllScreen';
import { EditProfileScreen } from '@/screens/me/EditProfileScreen';
import { PrivacyScreen } from '@/screens/me/PrivacyScreen';
import { RestoreScreen } from '@/screens/me/RestoreScreen';

import { Stack } from '../stack';

export type MeParamList = {
  About: undefined;
  DeleteAll: undefined;
  EditProfile: undefined;
  Privacy: undefined;
  Restore: undefined;
};

export function renderMeRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DeleteAll" component={DeleteAllScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Group>
  );
}
