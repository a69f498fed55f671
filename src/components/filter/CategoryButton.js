import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CATEGORIES } from '@nightlot/domain/enums.js';
import { selectCategories } from '../../features/filter/filterSlice.js';
import CategoryModal from '../modal/CategoryModal.js';
import PillButton from './PillButton.js';

export default function CategoryButton() {
  const [isOpen, setIsOpen] = useState(false);
  const chosenCount = useSelector(selectCategories).length;
  const isNarrowed = chosenCount < CATEGORIES.length;
  return (
    <>
      <PillButton
        icon="options-outline"
        label={isNarrowed ? `Categories ${chosenCount}/${CATEGORIES.length}` : 'Categories'}
        isActive={isNarrowed}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CategoryModal onClose={() => setIsOpen(false)} />}
    </>
  );
}
