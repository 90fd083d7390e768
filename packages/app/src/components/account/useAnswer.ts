import { useEffect, useState } from "react";

interface Answer<T> {
  value?: T;
  error?: Error;
}

/** Asks once when the screen opens, and again on `retry`. Both parts are empty while it waits. */
export function useAnswer<T>(ask: () => Promise<T>): Answer<T> & { retry(): void } {
  const [question, setQuestion] = useState({ ask });
  const [answer, setAnswer] = useState<Answer<T>>({});

  useEffect(() => {
    question.ask().then(
      (value) => setAnswer({ value }),
      (error: Error) => setAnswer({ error }),
    );
  }, [question]);

  function retry(): void {
    setAnswer({});
    setQuestion({ ask });
  }
  return { ...answer, retry };
}
