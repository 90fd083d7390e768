import type { Office } from "./office";
import type { Call, Carrier, Reply } from "./phone";
import type { Random } from "./random";

interface Flight {
  call: Call;
  /** Set once the server has answered. */
  reply?: Reply;
  resolve(reply: Reply): void;
  reject(error: Error): void;
}

const PORTAL: Reply = { status: 200, text: "<html>Sign in to the Wi-Fi</html>" };
const MAINTENANCE: Reply = { status: 200, text: JSON.stringify({ status: "maintenance" }) };
const UNAVAILABLE: Reply = {
  status: 503,
  text: JSON.stringify({ error: { code: "unavailable", message: "Try again later" } }),
};

/** Holds every call until the simulation moves it on, so that anything can happen meanwhile. */
export class Network {
  private readonly flights: Flight[] = [];
  /** Requests that their phone has given up on, and that may still arrive. */
  private readonly strays: Call[] = [];

  constructor(
    private readonly office: Office,
    private readonly random: Random,
  ) {}

  readonly carry: Carrier = (asked) => {
    // Small pages, so that pulls too are cut short and overtaken.
    const limit = asked.url.includes("/sync?") ? `&limit=${this.random.pick([3, 10, 1000])}` : "";
    const call = { ...asked, url: asked.url + limit };
    return new Promise((resolve, reject) => this.flights.push({ call, resolve, reject }));
  };

  get isBusy(): boolean {
    return this.flights.length > 0;
  }

  /** Takes one request to the server, or one reply to its phone, or loses it. */
  async advance(faultPercent: number): Promise<void> {
    const [flight] = this.flights.splice(this.random.below(this.flights.length || 1), 1);
    if (!flight) return;
    if (this.random.chance(faultPercent)) {
      if (this.random.chance(50)) this.strays.push(flight.call);
      const standIn = this.random.pick([PORTAL, MAINTENANCE, UNAVAILABLE, undefined, undefined]);
      if (standIn) flight.resolve(standIn);
      else flight.reject(new Error("The connection was lost"));
    } else if (flight.reply) {
      flight.resolve(flight.reply);
    } else {
      this.flights.push({ ...flight, reply: await this.office.serve(flight.call) });
    }
  }

  async deliverStray(): Promise<void> {
    const [call] = this.strays.splice(this.random.below(this.strays.length || 1), 1);
    if (call) await this.office.serve(call);
  }
}

/** Waits until every phone is idle or waiting for the network. They use no timers. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
