/** Records the app's calls to its services, and makes chosen ones fail or wait. */
export class FaultInjector {
  /** Each call as `{ name, args }`, where `name` is like "notifier.schedule". */
  calls = [];
  #interceptors = new Set();

  /** Wraps the async `methods` of `service`. Once `signal` is aborted, calls never run and never settle. */
  wrapService(serviceName, service, methods, signal) {
    const wrapMethod =
      (method) =>
      async (...args) => {
        const call = { name: `${serviceName}.${method}`, args };
        if (!signal.aborted) {
          this.calls.push(call);
          for (const interceptor of [...this.#interceptors]) await interceptor(call);
        }
        return signal.aborted ? new Promise(() => undefined) : service[method](...args);
      };
    return { ...service, ...Object.fromEntries(methods.map((method) => [method, wrapMethod(method)])) };
  }

  /** Awaits `interceptor(call)` before each call. Returns the function that removes it. */
  interceptCalls(interceptor) {
    this.#interceptors.add(interceptor);
    return () => this.#interceptors.delete(interceptor);
  }

  /** Rejects the calls whose name starts with `prefix`, until the returned function is called. */
  failCalls(prefix) {
    return this.interceptCalls(({ name }) => {
      if (name.startsWith(prefix)) throw new Error(`Injected failure of ${name}`);
    });
  }

  /** Suspends the next call named `callName`, until the returned function is called. */
  suspendNextCall(callName) {
    let resumeCall;
    const resumed = new Promise((resolve) => (resumeCall = resolve));
    const removeInterceptor = this.interceptCalls(async ({ name }) => {
      if (name !== callName) return;
      removeInterceptor();
      await resumed;
    });
    return resumeCall;
  }

  countCalls(callName) {
    return this.calls.filter(({ name }) => name === callName).length;
  }
}
