# Each message is one sentence that can follow any other, since a summary joins up to three.
comparison:
  en: "{figure}, elsewhere {reference}"
  hi: "{figure}, बाकी खेत में {reference}"
  ta: "{figure}, மற்ற இடங்களில் {reference}"
satellite:
  thin_patch:
    en: "The crop there is thinner than in the rest of the field."
    hi: "वहाँ फसल बाकी खेत से कम घनी है।"
    ta: "அங்கே பயிர் மற்ற இடங்களைவிட அடர்த்தி குறைவாக உள்ளது."
  thin_field:
    en: "The crop is less green than it should be at this age."
    hi: "फसल इस उम्र के हिसाब से कम हरी है।"
    ta: "இந்த வயதில் இருக்க வேண்டியதைவிடப் பயிரின் பசுமை குறைவு."
  dry_patch:
    en: "Leaves there hold less water than in the rest of the field."
    hi: "वहाँ पत्तियों में बाकी खेत से कम पानी है।"
    ta: "அங்கே இலைகளில் மற்ற இடங்களைவிட நீர் குறைவு."
  dry_field:
    en: "The leaves hold less water than they should."
    hi: "पत्तियों में जितना पानी होना चाहिए, उससे कम है।"
    ta: "இலைகளில் இருக்க வேண்டியதைவிட நீர் குறைவு."
  wet_patch:
    en: "The ground there looks wet."
    hi: "वहाँ ज़मीन गीली दिखती है।"
    ta: "அங்கே நிலம் ஈரமாகத் தெரிகிறது."
  pale_leaves:
    en: "The leaves are pale for a crop this dense."
    hi: "इतनी घनी फसल के हिसाब से पत्तियों का रंग फीका है।"
    ta: "பயிரின் அடர்த்தியோடு ஒப்பிட்டால் இலைகள் வெளிறியுள்ளன."
  normal_leaf_water:
    en: "The leaves do not look dry."
    hi: "पत्तियाँ सूखी नहीं दिखतीं।"
    ta: "இலைகள் காய்ந்ததாகத் தெரியவில்லை."
  normal_nitrogen:
    en: "Nitrogen looks normal."
    hi: "नाइट्रोजन ठीक लगती है।"
    ta: "தழைச்சத்து சரியாகத் தெரிகிறது."
  even_canopy:
    en: "The crop is green enough for its age, with no weak patch."
    hi: "फसल उम्र के हिसाब से हरी है और कोई हिस्सा कमज़ोर नहीं है।"
    ta: "பயிர் வயதுக்கேற்ற பசுமையுடன் உள்ளது, பின்தங்கிய பகுதி இல்லை."
  adequate_canopy:
    en: "Some values are low, but nothing in the image calls for action."
    hi: "कुछ आँकड़े कम हैं, पर तस्वीर में चिंता की कोई बात नहीं है।"
    ta: "சில அளவுகள் குறைவு, ஆனால் படத்தில் கவலைப்பட எதுவும் இல்லை."
  no_damage:
    en: "The image of {date} shows no harm to the crop, so the map marks nothing."
    hi: "{date} की तस्वीर में फसल को नुकसान नहीं दिखा, इसलिए नक्शे पर कोई निशान नहीं है।"
    ta: "{date} படத்தில் பயிருக்குப் பாதிப்பு தெரியாததால், வரைபடத்தில் குறி இல்லை."
  recovered_patch:
    en: "On {date}, it looked like the rest of the field again."
    hi: "{date} को वह हिस्सा फिर बाकी खेत जैसा दिखा।"
    ta: "{date} அன்று அது மீண்டும் மற்ற இடங்களைப் போலவே தெரிந்தது."
  young_canopy:
    en: "Soil still shows between the plants, so low values are normal."
    hi: "पौधों के बीच अभी मिट्टी दिखती है, इसलिए कम हरियाली सामान्य है।"
    ta: "செடிகளுக்கு இடையே இன்னும் மண் தெரிவதால், பசுமை குறைவாக இருப்பது இயல்பு."
  fading_canopy:
    en: "The green is fading, which is normal before harvest."
    hi: "हरियाली घट रही है, जो कटाई से पहले सामान्य है।"
    ta: "பசுமை குறைகிறது, அறுவடைக்கு முன் இது இயல்பு."
  green_canopy:
    en: "The crop was still green on {date}."
    hi: "{date} को फसल अभी हरी थी।"
    ta: "{date} அன்று பயிர் இன்னும் பசுமையாக இருந்தது."
  partly_clouded:
    en: "Cloud hid part of the field."
    hi: "खेत का कुछ हिस्सा बादल से ढका था।"
    ta: "வயலின் ஒரு பகுதியை மேகம் மறைத்தது."
  mostly_clouded:
    en: "On {date}, the satellite saw less than half of the field."
    hi: "{date} को सैटेलाइट को आधे से भी कम खेत दिखा।"
    ta: "{date} அன்று வயலில் பாதிக்கும் குறைவாகவே செயற்கைக்கோளுக்குத் தெரிந்தது."
  clouded:
    en: "Cloud has hidden the field since the image of {date}."
    hi: "{date} की तस्वीर के बाद से खेत बादलों में छिपा है।"
    ta: "{date} படத்துக்குப் பிறகு வயலை மேகம் மறைத்துள்ளது."
  old_image:
    en: "The last clear image is from {date}."
    hi: "आखिरी साफ़ तस्वीर {date} की है।"
    ta: "கடைசித் தெளிவான படம் {date} அன்று எடுத்தது."
  no_image:
    en: "There is no clear satellite image of this crop yet."
    hi: "इस फसल की कोई साफ़ सैटेलाइट तस्वीर अभी नहीं मिली।"
    ta: "இந்தப் பயிரின் தெளிவான செயற்கைக்கோள் படம் இன்னும் இல்லை."
  unconfirmed_drop:
    en: "The image of {date} shows a sudden loss of green, which may only be haze."
    hi: "{date} की तस्वीर में हरियाली अचानक कम है, पर यह धुंध भी हो सकती है।"
    ta: "{date} படத்தில் பசுமை திடீரெனக் குறைந்துள்ளது, இது பனிமூட்டமாகவும் இருக்கலாம்."
earlier_images:
  decline:
    en: "The crop was greener on {date}."
    hi: "{date} को फसल ज़्यादा हरी थी।"
    ta: "{date} அன்று பயிர் இதைவிடப் பசுமையாக இருந்தது."
  repeated:
    en: "This patch has shown since {date}."
    hi: "यह फ़र्क {date} से दिख रहा है।"
    ta: "இந்த வேறுபாடு {date} முதல் தெரிகிறது."
  weak_last_season:
    en: "It was weak there in an earlier season too, so the cause may be in the ground."
    hi: "पहले के एक सीज़न में भी वहाँ फसल कमज़ोर थी, इसलिए वजह ज़मीन में हो सकती है।"
    ta: "முந்தைய பருவத்திலும் அங்கே பயிர் பின்தங்கியது, காரணம் நிலத்தில் இருக்கலாம்."
  weak_past_seasons:
    en: "It was weak there in {count} earlier seasons too, so the cause is likely in the ground."
    hi: "पिछले {count} सीज़न में भी वहाँ फसल कमज़ोर थी, इसलिए वजह शायद ज़मीन में है।"
    ta: "முந்தைய {count} பருவங்களிலும் அங்கே பயிர் பின்தங்கியது, காரணம் பெரும்பாலும் நிலம்தான்."
sensor:
  dry:
    en: "Your sensor found the soil dry, at {percentage}."
    hi: "आपके सेंसर में मिट्टी सूखी मिली, नमी {percentage}।"
    ta: "உங்கள் சென்சார்படி மண் காய்ந்துள்ளது, ஈரம் {percentage}."
  moist:
    en: "Your sensor found the soil moist, at {percentage}."
    hi: "आपके सेंसर में मिट्टी नम मिली, नमी {percentage}।"
    ta: "உங்கள் சென்சார்படி மண் ஈரமாக உள்ளது, அளவு {percentage}."
  saturated:
    en: "Your sensor stayed near {percentage} for 3 days, so the soil was not draining."
    hi: "आपका सेंसर 3 दिन {percentage} के पास रहा, यानी पानी निकल नहीं रहा था।"
    ta: "உங்கள் சென்சார் 3 நாட்களாகச் சுமார் {percentage} காட்டியது, நீர் வடியவில்லை."
  excluded:
    en: "Your sensor's latest reading looks wrong."
    hi: "आपके सेंसर की आखिरी रीडिंग गलत लगती है।"
    ta: "உங்கள் சென்சாரின் கடைசி அளவு தவறாகத் தெரிகிறது."
balance:
  soil_low:
    en: "Going by the weather, the soil lacks {depth} of water."
    hi: "मौसम के हिसाब से मिट्टी में {depth} पानी कम है।"
    ta: "வானிலைக் கணக்குப்படி மண்ணில் {depth} நீர் குறைவு."
  soil_was_low:
    en: "Going by the weather, the soil was running dry on {date}."
    hi: "मौसम के हिसाब से {date} को मिट्टी सूख रही थी।"
    ta: "வானிலைக் கணக்குப்படி {date} அன்று மண் காய்ந்து வந்தது."
  no_shortage:
    en: "Going by the weather, the crop has not run short of water yet."
    hi: "मौसम के हिसाब से फसल को अभी तक पानी की कमी नहीं हुई है।"
    ta: "வானிலைக் கணக்குப்படி பயிருக்கு இதுவரை தண்ணீர்ப் பற்றாக்குறை இல்லை."
  soil_moist:
    en: "Going by the weather, the soil has enough water."
    hi: "मौसम के हिसाब से मिट्टी में काफ़ी नमी है।"
    ta: "வானிலைக் கணக்குப்படி மண்ணில் போதிய ஈரம் உள்ளது."
  soil_was_moist:
    en: "Going by the weather, the soil had enough water on {date}."
    hi: "मौसम के हिसाब से {date} को मिट्टी में काफ़ी नमी थी।"
    ta: "வானிலைக் கணக்குப்படி {date} அன்று மண்ணில் போதிய ஈரம் இருந்தது."
  paddy_drained:
    en: "Going by the weather, the standing water has run out."
    hi: "मौसम के हिसाब से खेत का खड़ा पानी खत्म हो गया है।"
    ta: "வானிலைக் கணக்குப்படி வயலில் நின்ற நீர் வற்றிவிட்டது."
  watered_before:
    en: "You had watered on {date}, so that soil should have been moist."
    hi: "आपने {date} को पानी दिया था, इसलिए वहाँ नमी होनी चाहिए थी।"
    ta: "{date} அன்று நீர் பாய்ச்சியதால், அங்கே ஈரம் இருந்திருக்க வேண்டும்."
  watered_since:
    en: "The field has had water since, on {date}."
    hi: "उसके बाद {date} को खेत को पानी मिल चुका है।"
    ta: "அதன் பிறகு {date} அன்று வயலுக்கு நீர் கிடைத்தது."
  excess_water:
    en: "The field got {depth} of water in the 3 days to {date}, far more than the soil holds."
    hi: "{date} तक के 3 दिनों में खेत को {depth} पानी मिला, जो मिट्टी सोख नहीं सकती।"
    ta: "{date} வரையிலான 3 நாட்களில் {depth} நீர் வந்தது, இது மண் தாங்குவதைவிட மிக அதிகம்."
calendar:
  crop_age:
    en: "The crop is {days} old."
    hi: "फसल {days} की है।"
    ta: "பயிரின் வயது {days}."
  sowing_date:
    en: "The season starts on {date}."
    hi: "सीज़न {date} से शुरू होगा।"
    ta: "பருவம் {date} அன்று தொடங்கும்."
  harvested:
    en: "The last crop was harvested on {date}."
    hi: "पिछली फसल {date} को कटी।"
    ta: "முந்தைய பயிர் {date} அன்று அறுவடையானது."
  harvest_date:
    en: "By the crop's age, harvest is due around {date}."
    hi: "फसल की उम्र के हिसाब से कटाई {date} के आस-पास बनती है।"
    ta: "பயிரின் வயதுப்படி அறுவடைக் காலம் சுமார் {date}."
farmer:
  felt_dry:
    en: "The soil felt dry in your hand on {date}."
    hi: "{date} को आपको मिट्टी हाथ में सूखी लगी।"
    ta: "{date} அன்று உங்கள் கைச்சோதனையில் மண் காய்ந்திருந்தது."
  felt_moist:
    en: "The soil felt moist in your hand on {date}."
    hi: "{date} को आपको मिट्टी हाथ में नम लगी।"
    ta: "{date} அன்று உங்கள் கைச்சோதனையில் மண் ஈரமாக இருந்தது."
  saw_dry:
    en: "You found it dry on {date}."
    hi: "{date} को आपने वहाँ सूखा पाया।"
    ta: "{date} அன்று அங்கே காய்ந்திருப்பதைப் பார்த்தீர்கள்."
  saw_waterlogged:
    en: "You found water standing on {date}."
    hi: "{date} को आपने वहाँ पानी भरा पाया।"
    ta: "{date} அன்று நீர் தேங்கியிருப்பதைப் பார்த்தீர்கள்."
  saw_pests:
    en: "You found pests or disease on {date}."
    hi: "{date} को आपने वहाँ कीट या रोग देखा।"
    ta: "{date} அன்று பூச்சி அல்லது நோயைப் பார்த்தீர்கள்."
  saw_yellow:
    en: "You found yellow leaves on {date}."
    hi: "{date} को आपने वहाँ पीली पत्तियाँ देखीं।"
    ta: "{date} அன்று மஞ்சள் இலைகளைப் பார்த்தீர்கள்."
  saw_nothing_wrong:
    en: "You looked on {date} and found nothing wrong."
    hi: "{date} को आपने देखा, सब ठीक मिला।"
    ta: "{date} அன்று பார்த்தபோது குறை எதுவும் இல்லை."
