export { SimulatorScreen as default } from '@/components/simulator/simulator-screen';
