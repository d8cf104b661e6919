hectare:
  en: { one: "{value} hectare", other: "{value} hectares" }
  hi: "{value} हेक्टेयर"
  ta: "{value} ஹெக்டேர்"
acre:
  en: { one: "{value} acre", other: "{value} acres" }
  hi: "{value} एकड़"
  ta: "{value} ஏக்கர்"
guntha:
  en: { one: "{value} guntha", other: "{value} gunthas" }
  hi: "{value} गुंठा"
  ta: "{value} குண்டா"
cent:
  en: { one: "{value} cent", other: "{value} cents" }
  hi: "{value} सेंट"
  ta: "{value} சென்ட்"
kanal:
  en: { one: "{value} kanal", other: "{value} kanals" }
  hi: "{value} कनाल"
  ta: "{value} கனால்"
bigha:
  en: { one: "{value} bigha", other: "{value} bighas" }
  hi: "{value} बीघा"
  ta: "{value} பிகா"
hour:
  en: { one: "{value} hour", other: "{value} hours" }
  hi: { one: "{value} घंटा", other: "{value} घंटे" }
  ta: "{value} மணி நேரம்"
minute:
  en: { one: "{value} minute", other: "{value} minutes" }
  hi: "{value} मिनट"
  ta: "{value} நிமிடம்"
day:
  en: { one: "{value} day", other: "{value} days" }
  hi: "{value} दिन"
  ta: { one: "{value} நாள்", other: "{value} நாட்கள்" }
millimetre:
  en: { one: "{value} millimetre", other: "{value} millimetres" }
  hi: "{value} मिलीमीटर"
  ta: "{value} மில்லிமீட்டர்"
inch:
  en: { one: "{value} inch", other: "{value} inches" }
  hi: "{value} इंच"
  ta: "{value} அங்குலம்"
litre:
  en: { one: "{value} litre", other: "{value} litres" }
  hi: "{value} लीटर"
  ta: "{value} லிட்டர்"
kilogram:
  en: { one: "{value} kilogram", other: "{value} kilograms" }
  hi: "{value} किलो"
  ta: "{value} கிலோ"
gram:
  en: { one: "{value} gram", other: "{value} grams" }
  hi: "{value} ग्राम"
  ta: "{value} கிராம்"
rupee:
  en: { one: "{value} rupee", other: "{value} rupees" }
  hi: { one: "{value} रुपया", other: "{value} रुपये" }
  ta: "{value} ரூபாய்"
percent:
  en: "{value} percent"
  hi: "{value} प्रतिशत"
  ta: "{value} சதவீதம்"
millilitre:
  en: { one: "{value} millilitre", other: "{value} millilitres" }
  hi: "{value} मिलीलीटर"
  ta: "{value} மில்லிலிட்டர்"
centimetre:
  en: { one: "{value} centimetre", other: "{value} centimetres" }
  hi: "{value} सेंटीमीटर"
  ta: "{value} சென்டிமீட்டர்"
metre:
  en: { one: "{value} metre", other: "{value} metres" }
  hi: "{value} मीटर"
  ta: "{value} மீட்டர்"
kilometre:
  en: { one: "{value} kilometre", other: "{value} kilometres" }
  hi: "{value} किलोमीटर"
  ta: "{value} கிலோமீட்டர்"
bag:
  en: { one: "{value} bag", other: "{value} bags" }
  hi: "{value} बोरी"
  ta: "{value} மூட்டை"
sett:
  en: "{value} setts"
  hi: "{value} टुकड़े"
  ta: "{value} கரணைகள்"
plant:
  en: "{value} plants"
  hi: "{value} पौधे"
  ta: "{value} கன்றுகள்"
