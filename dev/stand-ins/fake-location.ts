import type { Coordinates } from '@/lib/distance';
import type { LocationService } from '@/services/device/location';

const CENTRAL_CAYENNE = { latitude: 4.9372, longitude: -52.326 };

export class FakeLocation implements LocationService {
  /** A null `position` simulates a denied permission. */
  constructor(private readonly position: Coordinates | null = CENTRAL_CAYENNE) {}

  async requestPermission() {}

  async getPosition() {
    return this.position;
  }
}
