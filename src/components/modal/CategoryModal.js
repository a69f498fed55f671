import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CATEGORIES } from '@nightlot/domain/enums.js';
import { CATEGORY_LABELS } from '../../constants/labels.js';
import { categoriesChosen, selectCategories } from '../../features/filter/filterSlice.js';
import { layout } from '../../styles/layout.js';
import { colors } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Icon from '../Icon.js';
import PinImage from '../location/PinImage.js';
import LegendSection from '../map/LegendSection.js';
import Touchable from '../Touchable.js';
import BaseModal from './BaseModal.js';

export default function CategoryModal({ onClose }) {
  const dispatch = useDispatch();
  const [chosenCategories, setChosenCategories] = useState(useSelector(selectCategories));

  function toggleCategory(category) {
    setChosenCategories(
      chosenCategories.includes(category)
        ? chosenCategories.filter((other) => other !== category)
        : [...chosenCategories, category],
    );
  }

  function applyCategories(categories) {
    dispatch(categoriesChosen(categories));
    onClose();
  }

  const actions = (
    <>
      <Button
        label="Reset"
        variant="quiet"
        onPress={() => applyCategories(CATEGORIES)}
        style={layout.fill}
      />
      <Button label="Apply" onPress={() => applyCategories(chosenCategories)} style={layout.fill} />
    </>
  );

  return (
    <BaseModal isSheet title="Categories" actions={actions} onClose={onClose}>
      <View>
        {CATEGORIES.map((category) => {
          const isChosen = chosenCategories.includes(category);
          return (
            <Touchable
              key={category}
              role="checkbox"
              aria-checked={isChosen}
              aria-label={CATEGORY_LABELS[category]}
              onPress={() => toggleCategory(category)}
              style={layout.row}
            >
              <PinImage pin={{ category, status: 'unknown' }} size={40} />
              <AppText variant="button" style={layout.fill}>
                {CATEGORY_LABELS[category]}
              </AppText>
              <Icon
                name={isChosen ? 'checkbox' : 'square-outline'}
                size={26}
                color={isChosen ? colors.primary : colors.textMuted}
              />
            </Touchable>
          );
        })}
      </View>
      <LegendSection />
    </BaseModal>
  );
}
