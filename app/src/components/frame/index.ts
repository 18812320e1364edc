export { ScreenFrame } from './components/ScreenFrame';
export { ScrollBody } from './components/ScrollBody';
