export { useAppDispatch } from '../store/hooks';
