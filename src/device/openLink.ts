export { openURL as openLink } from 'expo-linking';
