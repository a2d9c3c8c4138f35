// First, because uuid needs the global `crypto` that this installs.
import 'react-native-get-random-values';
import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createNativeServices } from '~/adapters/createNativeServices';
import { App } from '~/App';

void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
