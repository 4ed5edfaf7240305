/** Keeps the screen on while it is mounted. */
export { default as KeepAwake } from '@sayem314/react-native-keep-awake';
