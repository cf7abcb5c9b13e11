/** Lets a screen put off reorders of a route, for as long as a finger is on its list. */
export function openHolds() {
  const holds = new Set<{ routeId: string; ended: Promise<void> }>();
  const holdOn = (routeId: string) => [...holds].find((hold) => hold.routeId === routeId);

  return {
    hold(routeId: string): () => void {
      let end = () => {};
      const hold = { routeId, ended: new Promise<void>((resolve) => (end = resolve)) };
      holds.add(hold);
      return () => {
        holds.delete(hold);
        end();
      };
    },
    async released(routeId: string): Promise<void> {
      for (let hold = holdOn(routeId); hold; hold = holdOn(routeId)) await hold.ended;
    },
  };
}
