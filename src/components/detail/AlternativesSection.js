import { useMemo } from 'react';
import { findAlternatives } from '../../features/directory/nearbyLocations.js';
import { useOpenDetail } from '../../hooks/useOpenDetail.js';
import AppText from '../AppText.js';
import DirectoryCard from '../location/DirectoryCard.js';
import Section from '../Section.js';

export default function AlternativesSection({ directory, location }) {
  const openDetail = useOpenDetail();
  const alternatives = useMemo(() => findAlternatives(directory, location), [directory, location]);
  if (alternatives.length === 0) return null;
  return (
    <Section title="If you are turned away">
      <AppText variant="secondary">Distances are from this stop.</AppText>
      {alternatives.map(({ id, index }) => (
        <DirectoryCard
          key={id}
          directory={directory}
          index={index}
          origin={location}
          onOpen={openDetail}
        />
      ))}
    </Section>
  );
}
