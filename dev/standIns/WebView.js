import { useEffect, useEffectEvent, useState } from 'react';

/** Stands in for react-native-webview. It fetches the page, because an iframe hides the status. */
export default function WebView({ source: { uri }, testID, renderLoading, onError, onHttpError }) {
  const [html, setHtml] = useState(null);

  const loadPage = useEffectEvent(async (url, signal) => {
    try {
      const response = await fetch(url, { signal });
      if (response.ok) return await response.text();
      onHttpError({ nativeEvent: { statusCode: response.status } });
    } catch (error) {
      if (!signal.aborted) onError({ nativeEvent: { description: error.message } });
    }
    return null;
  });

  useEffect(() => {
    const controller = new AbortController();
    loadPage(uri, controller.signal).then(setHtml);
    return () => controller.abort();
  }, [uri]);

  if (html === null) return renderLoading();
  return (
    <iframe
      data-testid={testID}
      title="Street-level imagery"
      sandbox=""
      srcDoc={html}
      style={{ flex: 1, border: 0 }}
    />
  );
}
