import { AppState } from 'react-native';
import { startEngine } from '@/api/engine';

/** The system may start the app with no screens, so that nothing else tells the engine where it is. */
export async function sessionForTask() {
  const session = await startEngine();
  if (AppState.currentState === 'background') session?.setForeground(false);
  return session;
}
