subject:
  en: Watering the {crop}
  hi: '{crop} की सिंचाई'
  ta: '{crop} பாசனம்'
end:
  dried:
    en: Stop watering {field} on {end_date}, for a harvest around {harvest_date}.
    hi: '{field}: कटाई {harvest_date} के आसपास होगी, इसलिए {end_date} से पानी बंद कर दें।'
    ta: '{field}: அறுவடை சுமார் {harvest_date}; அதனால் {end_date} முதல் தண்ணீரை நிறுத்துங்கள்.'
  picked_green:
    en: Keep watering {field} until the harvest, around {harvest_date}.
    hi: '{field}: फसल पूरी होने तक, यानी करीब {harvest_date} तक पानी देते रहें।'
    ta: '{field}: அறுவடை வரை, அதாவது சுமார் {harvest_date} வரை தண்ணீர் விடுங்கள்.'
water_left:
  en: The soil has {percentage} of its water left.
  hi: मिट्टी में {percentage} पानी बचा है।
  ta: மண்ணில் {percentage} தண்ணீர் மீதம் உள்ளது.
standing_water:
  en: About {level} of water is standing in the field.
  hi: खेत में करीब {level} पानी खड़ा है।
  ta: வயலில் சுமார் {level} தண்ணீர் நிற்கிறது.
sensor:
  en: Your sensor read {moisture} moisture {day}.
  hi: सेंसर ने {day} {moisture} नमी बताई।
  ta: சென்சார் {day} {moisture} ஈரம் காட்டியது.
dry_region:
  en: The crop is driest {where}, so start there.
  hi: फसल {where} सबसे सूखी है, वहीं से शुरू करें।
  ta: '{where} பயிர் அதிகம் காய்ந்துள்ளது, அங்கிருந்து தொடங்குங்கள்.'
uniform:
  en: No image shows one part as drier, so water the whole field evenly.
  hi: किसी तस्वीर में कोई एक हिस्सा ज़्यादा सूखा नहीं दिखता, इसलिए सिंचाई पूरे खेत में बराबर करें।
  ta: எந்தப் பகுதியும் அதிகம் காய்ந்ததாகப் படத்தில் தெரியவில்லை, பாய்ச்சும்போது வயல் முழுவதும் சமமாகப் பாய்ச்சுங்கள்.
usual_amount:
  en: When it is due, the pump will need roughly {duration}.
  hi: समय आने पर पंप अंदाज़न {duration} चलाना होगा।
  ta: அந்த நாள் வரும்போது மோட்டார் சுமார் {duration} ஓட வேண்டும்.
no_amount:
  en: I can give the amount once a watering is due.
  hi: सिंचाई का समय पास आने पर मात्रा बता दूँगी।
  ta: பாசன நாள் நெருங்கியதும் அளவைச் சொல்கிறேன்.
others_wait:
  en: The other fields can wait this week.
  hi: बाकी खेत इस हफ़्ते रुक सकते हैं।
  ta: மற்ற வயல்களுக்கு இந்த வாரம் தேவையில்லை.
reason:
  balance:
    en: The crop uses {use} a day and the soil is {depletion} short, and water is due at {trigger}.
    hi: फसल रोज़ {use} पानी लेती है, मिट्टी में {depletion} की कमी है, और {trigger} की कमी पर सिंचाई चाहिए।
    ta: பயிர் தினமும் {use} எடுக்கிறது, மண்ணில் {depletion} குறைவு; {trigger} குறைந்தால் பாசனம் தேவை.
  paddy:
    en: The crop uses {use} a day, more seeps away, and {level} of water is standing.
    hi: फसल रोज़ {use} पानी लेती है, कुछ नीचे रिसता है, और खेत में {level} पानी खड़ा है।
    ta: பயிர் தினமும் {use} எடுக்கிறது, கொஞ்சம் மண்ணில் இறங்குகிறது; வயலில் {level} தண்ணீர் நிற்கிறது.
  last_watering:
    en: You last watered {day}.
    hi: पिछली सिंचाई {day} हुई थी।
    ta: கடைசிப் பாசனம் {day} நடந்தது.
  raised:
    en: The {source} raised the need by {change}.
    hi: '{source} से ज़रूरत {change} बढ़ी।'
    ta: '{source} காரணமாகத் தேவை {change} கூடியது.'
  lowered:
    en: The {source} lowered the need by {change}.
    hi: '{source} से ज़रूरत {change} घटी।'
    ta: '{source} காரணமாகத் தேவை {change} குறைந்தது.'
source:
  soil_check: {en: hand test, hi: हाथ से की गई जाँच, ta: கைச்சோதனை}
  satellite:
    en: satellite image
    hi: सैटेलाइट तस्वीर
    ta: செயற்கைக்கோள் படம்
  sensor:
    en: sensor reading
    hi: सेंसर की रीडिंग
    ta: சென்சார் அளவு
  rain:
    en: rain
    hi: बारिश
    ta: மழை
  watering:
    en: watering
    hi: सिंचाई
    ta: பாசனம்
stages_title:
  en: When {crop} needs water most
  hi: '{crop}: पानी कब सबसे ज़रूरी है'
  ta: '{crop}: தண்ணீர் மிக அவசியமான நிலைகள்'
stages:
  en: '{crop} needs water most at {stages}.'
  hi: '{crop} की फसल में पानी इन अवस्थाओं पर सबसे ज़रूरी है: {stages}।'
  ta: '{crop} பயிருக்குத் தண்ணீர் மிக அவசியமான நிலைகள்: {stages}.'
add_field:
  en: Add that field in the app, and I can tell you the day and the amount.
  hi: वह खेत ऐप में जोड़ें, तो मैं दिन और मात्रा भी बता दूँगी।
  ta: அந்த வயலைச் செயலியில் சேர்த்தால் நாளையும் அளவையும் சொல்கிறேன்.
none_logged:
  en: No watering is logged for this crop.
  hi: इस फसल की कोई सिंचाई दर्ज नहीं है।
  ta: இந்தப் பயிருக்குப் பாசனம் எதுவும் பதிவாகவில்லை.
wet_but_due:
  en: At {names}, the sensor reads wet although water was due, so check the soil by hand.
  hi: '{names}: पानी का समय हो गया था, पर सेंसर मिट्टी गीली बता रहा है, इसलिए मिट्टी हाथ से जाँचें।'
  ta: '{names}: பாசன நேரம் வந்தும் சென்சார் ஈரம் காட்டுகிறது, அதனால் மண்ணைக் கையால் சோதியுங்கள்.'
order_subject: {en: Which field first, hi: पहले कौन सा खेत, ta: முதலில் எந்த வயல்}
order_reason:
  en: The field that would lose most by waiting comes first.
  hi: जिस खेत को देर होने से सबसे ज़्यादा नुकसान होगा, उसकी बारी पहले है।
  ta: தாமதமானால் அதிகம் பாதிக்கும் வயலுக்கே முதலில் தண்ணீர்.
work_subject: {en: This week’s work, hi: इस हफ़्ते के काम, ta: இந்த வார வேலைகள்}
no_other_work:
  en: No other work is due this week.
  hi: इस हफ़्ते और कोई काम ज़रूरी नहीं है।
  ta: இந்த வாரம் வேறு வேலை எதுவும் இல்லை.
season:
  waterings:
    en:
      one: '{field} has had one watering this season, about {depth}.'
      other: '{field} has had {count} waterings this season, about {depth} in all.'
    hi: '{field} में इस सीज़न {count} बार सिंचाई हुई है, कुल करीब {depth}।'
    ta: '{field} இந்தப் பருவத்தில் {count} முறை, மொத்தம் சுமார் {depth} பாசனம் பெற்றுள்ளது.'
  no_hours:
    en: No pump hours are logged.
    hi: पंप के घंटे दर्ज नहीं हैं।
    ta: மோட்டார் ஓடிய நேரம் பதிவாகவில்லை.
  pump:
    en: The pump ran {duration}.
    hi: पंप {duration} चला।
    ta: மோட்டார் {duration} ஓடியது.
date_example:
  en: Tell me, for example, "I watered 10 days ago".
  hi: मुझे बताइए, जैसे "मैंने 10 दिन पहले पानी दिया"।
  ta: '"10 நாள் முன்பு தண்ணீர் பாய்ச்சினேன்" என்பது போலச் சொல்லுங்கள்.'
too_far:
  en: I cannot plan that far ahead, so this is the advice for now.
  hi: इतने आगे की योजना नहीं बना सकती, इसलिए अभी की सलाह बता रही हूँ।
  ta: அவ்வளவு தூரம் திட்டமிட முடியாது; இப்போதைய ஆலோசனை இது.
use:
  en: The crop uses about {use} of water a day now.
  hi: फसल अभी रोज़ करीब {use} पानी ले रही है।
  ta: பயிர் இப்போது தினமும் சுமார் {use} நீர் எடுக்கிறது.
afterwards:
  en: 'If you do so: {advice}'
  hi: 'ऐसा करने पर: {advice}'
  ta: 'அப்படிச் செய்தால்: {advice}'
others_due:
  en: Water is due today at {names}.
  hi: '{names} में आज पानी देना है।'
  ta: 'இன்று நீர் தேவைப்படுவது: {names}.'
