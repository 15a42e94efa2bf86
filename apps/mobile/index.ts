import 'expo-router/entry';
// The system runs the background task without drawing any route, so it is defined from here.
import './services/push/device-channel';
