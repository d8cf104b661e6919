import {
  ChoiceGrid,
  ChoiceTile,
  IconTile,
  Notice,
  SearchField,
  SectionTitle,
  Sheet,
} from "@neerbhoomi/ui";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCropName } from "../../hooks/crops/useCropName";
import { useLanguage } from "../../hooks/useLanguage";
import { searchByName } from "../../services/search/nameSearch";
import type { Crop } from "../../services/seasons/planting";
import { CropPicture } from "../pictures/CropPicture";

const PICTURE_SIZE = 56;

interface CropChooserProps {
  crops: readonly Crop[];
  value: Crop | undefined;
  onChange: (crop: Crop) => void;
  shortlistLength: number;
}

/** The most common crops as pictures, and a sheet with all of them. */
export function CropChooser({ crops, value, onChange, shortlistLength }: CropChooserProps) {
  const { t } = useTranslation(["seasons", "crops"]);
  const getCropName = useCropName();
  // Tamil crop names are single words that are wider than a third of the screen.
  const columnCount = useLanguage() === "ta" ? 2 : 3;
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState("");
  const commonCrops = crops.slice(0, shortlistLength);
  const shortlist =
    !value || commonCrops.includes(value) ? commonCrops : [...commonCrops.slice(0, -1), value];

  const matches = searchByName(crops, searchText);
  const groups = [...new Set(matches.map((crop) => crop.group))];

  function openList() {
    setSearchText("");
    setIsOpen(true);
  }

  function renderTile(crop: Crop) {
    return (
      <ChoiceTile
        key={crop.code}
        label={getCropName(crop.code)}
        picture={<CropPicture code={crop.code} size={PICTURE_SIZE} />}
        isSelected={crop === value}
        onPress={() => {
          setIsOpen(false);
          onChange(crop);
        }}
      />
    );
  }

  return (
    <>
      <ChoiceGrid columnCount={columnCount}>
        {shortlist.map(renderTile)}
        <ChoiceTile
          label={t("crop.more")}
          picture={<IconTile icon="grid" tone="primary" size={PICTURE_SIZE} />}
          isSelected={false}
          onPress={openList}
        />
      </ChoiceGrid>
      <Sheet
        isTall
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("crop.choose")}
        header={
          <SearchField
            placeholder={t("crop.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        }
      >
        {groups.length === 0 && (
          <Notice icon="search" title={t("crop.noneTitle")} message={t("crop.noneMessage")} />
        )}
        {groups.map((group) => (
          <Fragment key={group}>
            <SectionTitle>{t(`crops:groups.${group}`)}</SectionTitle>
            <ChoiceGrid columnCount={columnCount}>
              {matches.filter((crop) => crop.group === group).map(renderTile)}
            </ChoiceGrid>
          </Fragment>
        ))}
      </Sheet>
    </>
  );
}
