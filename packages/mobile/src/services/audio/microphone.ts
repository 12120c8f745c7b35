import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';

/** The web view can use the microphone once the app itself may. */
export const askForMicrophone = async () => (await requestRecordingPermissionsAsync()).granted;

export const openSystemSettings: (() => void) | null = () => void Linking.openSettings();
