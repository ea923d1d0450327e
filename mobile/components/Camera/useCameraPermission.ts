import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/store/usePermission';

export function useCameraPermission() {
  return usePermission(useServices().camera.permission);
}
