import { Platform, type Role } from 'react-native';

/** iOS has no accessibility trait for a tab, so VoiceOver would read one as plain text. */
export const TAB_ROLE = Platform.select<Role>({ ios: 'button', default: 'tab' });
