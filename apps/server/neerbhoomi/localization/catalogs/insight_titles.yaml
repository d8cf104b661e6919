location:
  en: "{region}, about {area}"
  hi: "{region}, लगभग {area}"
  ta: "{region}, சுமார் {area}"
current:
  water_stress:
    en: "{region} is dry"
    hi: "{region} सूखा है"
    ta: "{region} காய்ந்துள்ளது"
  waterlogging:
    en: "Water may be standing {where}"
    hi: "{where} पानी भरा हो सकता है"
    ta: "{where} நீர் தேங்கியிருக்கலாம்"
  uneven_watering:
    en: "Watering falls short {where}"
    hi: "{where} पानी कम पहुँचता है"
    ta: "{where} நீர் சரியாகப் பாயவில்லை"
  needs_scouting:
    en: "Check for pests or disease {where}"
    hi: "{where} कीट या रोग देखें"
    ta: "{where} பூச்சி, நோய் உள்ளதா பாருங்கள்"
  nitrogen_shortage:
    en: "Nitrogen may be short {where}"
    hi: "{where} नाइट्रोजन की कमी हो सकती है"
    ta: "{where} தழைச்சத்து குறைவாக இருக்கலாம்"
  poor_emergence:
    en: "The crop came up poorly {where}"
    hi: "{where} फसल ठीक से नहीं जमी"
    ta: "{where} பயிர் சரியாக வளரவில்லை"
  weak_every_season:
    en: "{region} is weak every season"
    hi: "{region} हर सीज़न कमज़ोर रहता है"
    ta: "{region} ஒவ்வொரு பருவமும் பின்தங்குகிறது"
  harvest:
    en: "Harvest time has come"
    hi: "कटाई का समय आ गया है"
    ta: "அறுவடைக் காலம் வந்துவிட்டது"
  ripening:
    en: "The crop is ripening"
    hi: "फसल पक रही है"
    ta: "பயிர் முற்றி வருகிறது"
  early_growth:
    en: "The crop is still small"
    hi: "फसल अभी छोटी है"
    ta: "பயிர் இன்னும் சிறியது"
  healthy:
    en: "The crop looks healthy"
    hi: "फसल स्वस्थ दिख रही है"
    ta: "பயிர் நன்றாக உள்ளது"
  not_sown:
    en: "Not sown yet"
    hi: "अभी बुवाई नहीं हुई"
    ta: "இன்னும் விதைக்கவில்லை"
  not_enough_evidence:
    en: "We cannot judge the crop yet"
    hi: "अभी फसल का हाल नहीं बता सकते"
    ta: "பயிரின் நிலையை இப்போது சொல்ல முடியாது"
  mostly_clouded:
    en: "Cloud hid most of the field"
    hi: "खेत का ज़्यादातर हिस्सा बादल में छिपा था"
    ta: "வயலின் பெரும்பகுதியை மேகம் மறைத்தது"
  nothing_found:
    en: "You found nothing wrong {where}"
    hi: "{where} आपको सब ठीक मिला"
    ta: "{where} குறை எதுவும் இல்லை"
  recovered:
    en: "{region} has recovered"
    hi: "{region} सुधर गया है"
    ta: "{region} தேறிவிட்டது"
confirmed:
  waterlogging:
    en: "Water is standing {where}"
    hi: "{where} पानी भरा है"
    ta: "{where} நீர் தேங்கியுள்ளது"
  needs_scouting:
    en: "There are pests or disease {where}"
    hi: "{where} कीट या रोग है"
    ta: "{where} பூச்சி அல்லது நோய் உள்ளது"
  nitrogen_shortage:
    en: "The leaves are yellow {where}"
    hi: "{where} पत्तियाँ पीली हैं"
    ta: "{where} இலைகள் மஞ்சளாக உள்ளன"
past:
  healthy:
    en: "The crop looked healthy in the last clear image"
    hi: "पिछली साफ़ तस्वीर में फसल स्वस्थ दिखी"
    ta: "கடைசித் தெளிவான படத்தில் பயிர் நன்றாக இருந்தது"
  water_stress:
    en: "{region} looked dry in the last image"
    hi: "पिछली तस्वीर में {region} सूखा दिखा"
    ta: "கடைசிப் படத்தில் {region} காய்ந்து தெரிந்தது"
  waterlogging:
    en: "Standing water may have hurt the crop {where}"
    hi: "{where} पानी भरने से नुकसान हुआ हो सकता है"
    ta: "{where} தேங்கிய நீர் பயிரைப் பாதித்திருக்கலாம்"
