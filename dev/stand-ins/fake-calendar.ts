import type { CalendarEvent, CalendarService } from '@/services/device/calendar';

export class FakeCalendar implements CalendarService {
  readonly events: CalendarEvent[] = [];

  constructor(public hasPermission = true) {}

  async addEvent(event: CalendarEvent) {
    if (this.hasPermission) this.events.push(event);
    return this.hasPermission;
  }
}
