import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import useServices from '../../hooks/useServices.js';

const PAGE_WORD_COUNT = 100;

function readWords(userDictionary, {query, limit}) {
  try {
    const words = userDictionary.searchWords(query, limit + 1);
    return {
      status: 'ready',
      query: query.trim(),
      words: words.slice(0, limit),
      hasMore: words.length > limit,
      totalCount: userDictionary.countWords(),
    };
  } catch {
    return {status: 'error'};
  }
}

/** The words that match the search field, a page at a time. `result.status` is loading, ready or error. */
export default function useWordSearch() {
  const {userDictionary} = useServices();
  const revision = useStore(userDictionary.store, state => state.revision);
  const [request, setRequest] = useState({query: '', limit: PAGE_WORD_COUNT});
  const [result, setResult] = useState({status: 'loading'});

  useEffect(() => {
    let isCurrent = true;
    // Keys that are already queued go first, and may replace this request.
    userDictionary.yieldToEvents().then(() => {
      if (isCurrent) {
        setResult(readWords(userDictionary, request));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [userDictionary, request, revision]);

  function loadNextPage() {
    if (result.hasMore) {
      setRequest({...request, limit: result.words.length + PAGE_WORD_COUNT});
    }
  }

  return {
    query: request.query,
    result,
    setQuery: query => setRequest({query, limit: PAGE_WORD_COUNT}),
    loadNextPage,
    retrySearch: () => setRequest({...request}),
  };
}
