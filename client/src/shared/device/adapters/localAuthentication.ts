import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export interface LocalAuthentication {
  hasScreenLock(): Promise<boolean>;
  authenticateUser(promptMessage: string): Promise<boolean>;
}

export const localAuthentication: LocalAuthentication = {
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
