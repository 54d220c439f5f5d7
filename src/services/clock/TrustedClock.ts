export interface DeviceClocks {
  /** The device's date and time. It may be wrong, and the user may change it. */
  wall(): number;
  /** Nobody can set it, but it restarts with the app and may stand still while a phone sleeps. */
  steady(): number;
}

/** The server's time, and what the device's date and time said at that moment. */
export interface ClockMark {
  server: number;
  wall: number;
}

/** Tells the server's time between its replies, whatever happens to the device's clock. */
export class TrustedClock {
  private anchor: { server: number; steady: number };

  constructor(private readonly device: DeviceClocks) {
    this.anchor = this.anchorAt(device.wall());
  }

  now() {
    return this.anchor.server + this.device.steady() - this.anchor.steady;
  }

  /** The reply was stamped at some point of its round trip; an estimate within that is kept. */
  hear(serverTime: number, roundTrip: number) {
    const now = this.now();
    const fits = now >= serverTime && now <= serverTime + roundTrip;
    this.anchor = this.anchorAt(fits ? now : serverTime + roundTrip / 2);
  }

  mark(): ClockMark {
    return { server: this.now(), wall: this.device.wall() };
  }

  /** After a restart only the wall clock knows how long the app was closed. */
  restartFrom(mark: ClockMark) {
    this.anchor = this.anchorAt(mark.server + Math.max(0, this.device.wall() - mark.wall));
  }

  /** After the background, believes whichever clock saw more time pass. */
  wakeFrom(mark: ClockMark) {
    const byWall = mark.server + this.device.wall() - mark.wall;
    this.anchor = this.anchorAt(Math.max(this.now(), byWall));
  }

  private anchorAt(server: number) {
    return { server, steady: this.device.steady() };
  }
}
