import { registerRootComponent } from 'expo';
import { Root } from './root';
import { prepareDecoder } from './services/decoder';

prepareDecoder();
registerRootComponent(Root);
