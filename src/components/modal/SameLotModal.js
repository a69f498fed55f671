import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDirectory, selectOrigin } from '../../features/directory/directorySelectors.js';
import { useDirectorySelector } from '../../hooks/useDirectorySelector.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import DirectoryCard from '../location/DirectoryCard.js';
import SheetModal from './SheetModal.js';

export default function SameLotModal({ cluster, onClose }) {
  // The cluster's indexes belong to the directory that was active when it was tapped.
  const [directory] = useState(useDirectorySelector(selectDirectory));
  const origin = useSelector(selectOrigin);
  const openDetail = useOpenDetail();

  function openLocation(locationId) {
    onClose();
    openDetail(locationId);
  }

  return (
    <SheetModal title={`${cluster.indexes.length} stops on this lot`} onClose={onClose}>
      {cluster.indexes.map((index) => (
        <DirectoryCard
          key={index}
          directory={directory}
          index={index}
          origin={origin}
          onOpen={openLocation}
        />
      ))}
    </SheetModal>
  );
}
