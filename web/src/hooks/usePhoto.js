import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '../api/client.js';

/** A photo needs the token, which an `<img>` can't send, so it is shown from a blob's address. */
export function usePhoto(id, size) {
  const { data: blob, error } = useQuery({
    queryKey: ['photo', id, size],
    queryFn: () => api.get(`/photos/${id}`, { params: { size }, responseType: 'blob' }),
    staleTime: 'static',
  });
  const [url, setUrl] = useState(null);
  useEffect(() => {
    if (!blob) return undefined;
    const address = URL.createObjectURL(blob);
    setUrl(address);
    return () => URL.revokeObjectURL(address);
  }, [blob]);
  return { url, error };
}
