import { Platform } from 'react-native';
import Config from 'react-native-config';

export const defaultServer = () => Config.API_URL ?? '';

/** A development build may reach a server on the office network without TLS. */
export const allowsPlainHttp = () => __DEV__;

export const deviceLabel = () => (Platform.OS === 'ios' ? (Platform.isPad ? 'iPad' : 'iPhone') : Platform.constants.Model);
