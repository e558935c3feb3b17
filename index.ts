import { mount } from './src/mount';
import { phoneServices } from './src/services/phone';

mount(phoneServices());
