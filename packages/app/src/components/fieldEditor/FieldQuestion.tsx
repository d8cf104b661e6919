import type { Schemas } from "@neerbhoomi/api";
import {
  ChoiceGrid,
  ChoiceTile,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Skeleton,
  Text,
} from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { FieldForm } from "../../hooks/fields/useFieldForm";
import { useCrops } from "../../hooks/seasons/useCrops";
import { isAnswered, type QuestionStep } from "../../services/fields/formSteps";
import { computeCenter } from "../../services/geometry/plane";
import {
  getDateKind,
  selectCrop,
  selectSowingDate,
  type Crop,
} from "../../services/seasons/planting";
import { IrrigationPicture } from "../pictures/IrrigationPicture";
import { SoilPicture } from "../pictures/SoilPicture";
import { QueryView } from "../query/QueryView";
import { ReadAloudButton } from "../ReadAloudButton";
import { CropChooser } from "../seasons/CropChooser";
import { TILE_PICTURE_SIZE } from "./CalendarTile";
import { LastWateringChooser } from "./LastWateringChooser";
import { SowingDateChooser } from "./SowingDateChooser";

const IRRIGATION_TYPES: Schemas["IrrigationType"][] = [
  "flood",
  "drip",
  "sprinkler",
  "manual",
  "rainfed",
];
const SOIL_TYPES: Schemas["SoilType"][] = [
  "alluvial",
  "black",
  "red",
  "laterite",
  "sandy",
  "clay",
  "loamy",
];
/** With the tile that opens all crops, this fills four rows. */
const SHORTLIST_LENGTH = 11;

interface AnswerProps {
  form: FieldForm;
  step: QuestionStep;
}

interface FieldQuestionProps extends AnswerProps {
  /** From 0 to 1. Absent where a single answer is being changed. */
  progress?: number;
  onBack: () => void;
}

/** One question of the field form. A tap on a picture answers it and moves on. */
export function FieldQuestion({ form, step, progress, onBack }: FieldQuestionProps) {
  const { t } = useTranslation(["fields", "common"]);
  const crop = useCrops().data?.find(({ code }) => code === form.values.planting.cropCode);
  const question = t(`questions.${step === "date" ? getDateKind(crop) : step}`);
  const header = (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t("common:actions.back")} onPress={onBack} />
      {progress !== undefined && (
        <View aria-hidden style={styles.track}>
          <View style={styles.progress(progress)} />
        </View>
      )}
      <ReadAloudButton text={question} />
    </View>
  );
  return (
    <Screen header={header}>
      <Text role="heading" aria-live="polite" variant="title" maxFontSizeMultiplier={1.15}>
        {question}
      </Text>
      {step === "crop" || step === "date" ? (
        <PlantingAnswers form={form} step={step} />
      ) : (
        <LandAnswers form={form} step={step} />
      )}
    </Screen>
  );
}

function PlantingAnswers({ form, step }: AnswerProps) {
  const { values, initialValues, submitStep } = form;
  const { planting } = values;
  const query = useCrops();
  const crop = query.data?.find(({ code }) => code === planting.cropCode);
  const center = computeCenter(values.corners);

  function submitCrop(newCrop: Crop) {
    if (newCrop === crop) submitStep({});
    // Returning to the field's own crop undoes a mistaken tap, date included.
    else if (newCrop.code === initialValues.planting.cropCode)
      submitStep({ planting: initialValues.planting, isDateConfirmed: true });
    else
      submitStep({ planting: selectCrop(planting, newCrop, center.lat), isDateConfirmed: false });
  }

  return (
    <QueryView query={query} hasOfflineNotice={false} skeleton={<Skeleton height={240} />}>
      {(crops) =>
        step === "date" && crop ? (
          <SowingDateChooser
            crop={crop}
            position={center}
            today={form.today}
            value={planting.sowingDate}
            onChange={(date) =>
              submitStep({
                planting: selectSowingDate(planting, date, crop, center.lat),
                isDateConfirmed: true,
              })
            }
          />
        ) : (
          <CropChooser
            crops={crops}
            shortlistLength={SHORTLIST_LENGTH}
            value={crop}
            onChange={submitCrop}
          />
        )
      }
    </QueryView>
  );
}

function LandAnswers({ form: { values, today, submitStep }, step }: AnswerProps) {
  const { t } = useTranslation("fields");
  if (step === "lastWatering") {
    return (
      <LastWateringChooser
        value={isAnswered(step, values, today) ? values.lastWatering : null}
        onChange={(lastWatering) => submitStep({ lastWatering })}
        sowingDate={values.planting.sowingDate}
        today={today}
      />
    );
  }
  if (step === "soil") {
    return (
      <ListGroup>
        {SOIL_TYPES.map((soilType) => (
          <ListRow
            key={soilType}
            leading={<SoilPicture soilType={soilType} size={52} />}
            title={t(`soils.${soilType}.name`)}
            subtitle={t(`soils.${soilType}.feel`)}
            isSelected={soilType === values.soilType}
            onPress={() => submitStep({ soilType })}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <ChoiceGrid columnCount={2}>
      {IRRIGATION_TYPES.map((irrigationType) => (
        <ChoiceTile
          key={irrigationType}
          label={t(`irrigationTypes.${irrigationType}`)}
          picture={<IrrigationPicture irrigationType={irrigationType} size={TILE_PICTURE_SIZE} />}
          isSelected={irrigationType === values.irrigationType}
          onPress={() => submitStep({ irrigationType })}
        />
      ))}
    </ChoiceGrid>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 16,
    paddingTop: 12,
    paddingBottom: 8,
    paddingHorizontal: theme.spacing.screen,
  },
  track: { flex: 1, borderRadius: theme.radii.full, backgroundColor: theme.colors.border },
  progress: (fraction: number) => ({
    width: `${100 * fraction}%`,
    height: 8,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.primary,
  }),
}));
