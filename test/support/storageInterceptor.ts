import type { Services } from '../../src/services';

/** Runs before a storage call, which it can delay or fail. `call` is the SQL, or a verb and a path. */
export type Interceptor = (call: string) => void | Promise<void>;

/** Returns services whose file writes, file deletions and SQL statements pass an interceptor. */
export function interceptStorage({ files, openDatabase }: Services) {
  let interceptor: Interceptor = () => undefined;

  function wrapCall(method, prefix = '') {
    return async (subject: string, ...args: unknown[]) => {
      await interceptor(prefix + subject);
      return method(subject, ...args);
    };
  }

  const services: Partial<Services> = {
    files: {
      ...files,
      writeFile: wrapCall(files.writeFile, 'writeFile '),
      deletePath: wrapCall(files.deletePath, 'deletePath '),
    },
    async openDatabase() {
      const database = await openDatabase();
      return {
        execAsync: wrapCall(database.execAsync),
        runAsync: wrapCall(database.runAsync),
        getAllAsync: wrapCall(database.getAllAsync),
      };
    },
  };

  function setInterceptor(nextInterceptor: Interceptor = () => undefined) {
    interceptor = nextInterceptor;
  }

  return {
    services,
    setInterceptor,
    failCalls: (pattern: RegExp, message = 'disk I/O error') =>
      setInterceptor((call) => {
        if (pattern.test(call)) throw new Error(message);
      }),
    /** Resolves, once the next matching call is suspended, with a function that resumes it. */
    suspendCall: (pattern: RegExp) =>
      new Promise<() => void>((reportSuspension) =>
        setInterceptor(async (call) => {
          if (!pattern.test(call)) return;
          setInterceptor();
          await new Promise<void>((resumeCall) => reportSuspension(resumeCall));
        }),
      ),
  };
}
