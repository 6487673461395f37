import type { DirectoryListing, ListingError } from '@levare/desktop/src/console/listDirectory'
import { useEffect, useState } from 'react'
import { hostApi, trackRequest } from '../stores/consoleStore'

/** After an error, `listing` remains the last directory that could be read. */
export function useDirectoryListing(initialPath: string) {
  const [pendingPath, setPendingPath] = useState<string | null>(initialPath)
  const [pathText, setPathText] = useState(initialPath)
  const [listing, setListing] = useState<DirectoryListing>()
  const [error, setError] = useState<ListingError>()

  useEffect(() => {
    if (pendingPath === null) return

    let isLatestRequest = true
    const request = hostApi.listDirectory.query(pendingPath).then((result) => {
      if (!isLatestRequest) return
      setPendingPath(null)
      if ('error' in result) return setError(result.error)
      setError(undefined)
      setListing(result)
      setPathText(result.directory)
    })
    trackRequest(request)
    return () => {
      isLatestRequest = false
    }
  }, [pendingPath])

  return {
    listing,
    error,
    isLoading: pendingPath !== null,
    pathText,
    setPathText,
    openPath: setPendingPath,
  }
}
