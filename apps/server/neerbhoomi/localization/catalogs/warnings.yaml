days:
  today: { en: "today", hi: "आज", ta: "இன்று" }
  tomorrow: { en: "tomorrow", hi: "कल", ta: "நாளை" }
  weekday: { en: "on {weekday}", hi: "{weekday} को", ta: "{weekday} அன்று" }
heavyRain:
  title:
    en: "Heavy rain {day} · {value} mm"
    hi: "{day} भारी बारिश · {value} मिमी"
    ta: "{day} கனமழை · {value} மிமீ"
  action:
    en: "Open the drains and hold back fertilizer."
    hi: "पानी निकलने की नालियाँ खोलें और खाद रोक लें।"
    ta: "வடிகால்களைத் திறந்து வையுங்கள், உரம் இட வேண்டாம்."
storm:
  title:
    en: "Storm {day} · wind {value} km/h"
    hi: "{day} आँधी · हवा {value} किमी/घंटा"
    ta: "{day} சூறைக்காற்று · {value} கிமீ/மணி"
  action:
    en: "Prop up tall crops, and stay away from trees and power lines."
    hi: "ऊँची फसल को सहारा दें, और पेड़ों व बिजली के तारों से दूर रहें।"
    ta: "உயரமான பயிருக்கு முட்டுக் கொடுங்கள்; மரம், மின்கம்பி அருகே நிற்க வேண்டாம்."
frost:
  title:
    en: "Frost early {day} · {value}°"
    hi: "{day} तड़के पाला · {value}°"
    ta: "{day} அதிகாலை உறைபனி · {value}°"
  action:
    irrigated:
      en: "Water the {crop} lightly on {weekday} evening, unless the soil is wet."
      hi: "मिट्टी गीली न हो तो {weekday} शाम {crop} फसल में हल्का पानी दें।"
      ta: "மண் ஈரமாக இல்லையெனில் {weekday} மாலை {crop} பயிருக்கு லேசாக நீர் பாய்ச்சுங்கள்."
    paddy:
      en: "Keep water standing in the paddy on {weekday} night."
      hi: "{weekday} रात धान में पानी भरा रखें।"
      ta: "{weekday} இரவு நெல் வயலில் நீர் நிறுத்தி வையுங்கள்."
    rainfed:
      en: "Cover what you can of the {crop} with straw or sheets on {weekday} evening."
      hi: "{weekday} शाम {crop} फसल को जितना हो सके पुआल या चादर से ढकें।"
      ta: "{weekday} மாலை {crop} பயிரை முடிந்தவரை வைக்கோல் அல்லது துணியால் மூடுங்கள்."
heat:
  title:
    en: "Heat {day} · {value}°"
    hi: "{day} तेज़ गर्मी · {value}°"
    ta: "{day} கடும் வெயில் · {value}°"
  action:
    irrigated:
      en: "Water the {crop} lightly in the evening if the soil is dry."
      hi: "मिट्टी सूखी हो तो शाम को {crop} फसल में हल्का पानी दें।"
      ta: "மண் காய்ந்திருந்தால் மாலையில் {crop} பயிருக்கு லேசாக நீர் பாய்ச்சுங்கள்."
    paddy:
      en: "Keep water standing in the paddy until the heat ends."
      hi: "गर्मी उतरने तक धान में पानी भरा रखें।"
      ta: "வெயில் தணியும் வரை நெல் வயலில் நீர் நிறுத்தி வையுங்கள்."
    rainfed:
      en: "Spread straw between the rows of {crop} to keep the soil moist."
      hi: "नमी बचाने के लिए {crop} फसल की कतारों के बीच पुआल बिछाएँ।"
      ta: "ஈரம் காக்க {crop} பயிர் வரிசைகளுக்கு இடையே வைக்கோல் பரப்புங்கள்."
