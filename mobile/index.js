import { registerRootComponent } from 'expo';
import App from './App.js';
import './device/offlineStart';

registerRootComponent(App);
