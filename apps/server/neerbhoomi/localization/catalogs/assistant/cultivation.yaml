growth:
  coming_stage:
    en: Expect {stage} around {date}.
    hi: '{date} के आसपास अवस्था: {stage}।'
    ta: '{date} வாக்கில் {stage} நிலை வரும்.'
  title:
    en: Better growth of {crop}
    hi: '{crop} की अच्छी बढ़वार'
    ta: '{crop} நன்கு வளர'
  subject:
    en: Health of the {crop}
    hi: '{crop} की फसल का हाल'
    ta: '{crop} பயிர் நிலவரம்'
  old_image:
    en: The last reliable image is of {date}, and the crop may have changed since.
    hi: आखिरी भरोसेमंद तस्वीर {date} की है, तब से फसल बदल सकती है।
    ta: கடைசியாகக் கிடைத்த நம்பகமான படம் {date} அன்று எடுத்தது; அதன் பிறகு பயிர் மாறியிருக்கலாம்.
  under_cloud:
    en: Under cloud or fog I go by the weather and your waterings, and may ask you to feel the soil.
    hi: बादल या कोहरे में मैं मौसम और आपकी सिंचाई से हिसाब लगाती हूँ, और मिट्टी हाथ से जाँचने को कहती हूँ।
    ta: மேகம் மறைத்தால் வானிலையையும் உங்கள் பாசனத்தையும் வைத்துக் கணக்கிடுவேன்; மண்ணைக் கையால் சோதிக்கச் சொல்வேன்.
  change:
    en: On a scale of 0 to 1, the greenness of {field} is {latest}. On {date} it was {earlier}.
    hi: 0 से 1 के पैमाने पर {field} की हरियाली अभी {latest} है। {date} को यह {earlier} थी।
    ta: 0 முதல் 1 வரையான அளவில் {field} பசுமை இப்போது {latest}. {date} அன்று {earlier}.
  farm_subject: {en: Health of the fields, hi: खेतों का हाल, ta: வயல்களின் நிலவரம்}
  image_age:
    en: The last clear image of {field} is of {date}, {age} ago.
    hi: '{field} की आखिरी साफ़ तस्वीर {date} की है, यानी {age} पुरानी।'
    ta: '{field} கடைசியாகத் தெளிவாகத் தெரிந்த படம் {age} முன்பு, {date} அன்று எடுத்தது.'
  age:
    en: The {crop} was sown or planted {age} ago.
    hi: '{crop} की बुवाई या रोपाई को {age} हो गए हैं।'
    ta: '{crop} விதைத்து அல்லது நட்டு {age} ஆகிறது.'
  stage:
    en: The {crop} was sown or planted {age} ago, so its stage should be {stage}.
    hi: '{crop} की फसल {age} की है, इसलिए अभी यह अवस्था होनी चाहिए: {stage}।'
    ta: '{crop} பயிரின் வயது {age}; இப்போது இருக்க வேண்டிய நிலை: {stage}.'
  next_stage:
    en: Next comes {stage}, from about {date}.
    hi: 'अगली अवस्था लगभग {date} से: {stage}।'
    ta: 'அடுத்த நிலை சுமார் {date} முதல்: {stage}.'
  clouded:
    en: Clouds have hidden {field} from the satellite since its image of {date}.
    hi: '{date} की तस्वीर के बाद से बादलों के कारण {field} सैटेलाइट को नहीं दिखा।'
    ta: '{field}: {date} படத்துக்குப் பிறகு மேகத்தால் செயற்கைக்கோளுக்கு வயல் தெரியவில்லை.'
  ndvi:
    en: NDVI, which measures greenness from 0 to 1, was {value} on {date}.
    hi: हरियाली को 0 से 1 तक नापने वाला एनडीवीआई {date} को {value} था।
    ta: பசுமையை 0 முதல் 1 வரை அளக்கும் NDVI, {date} அன்று {value}.
weeds:
  title:
    en: Weeds in {crop}
    hi: '{crop} की फसल में खरपतवार'
    ta: '{crop} பயிரில் களை'
  target:
    grasses:
      en: grassy weeds
      hi: संकरी पत्ती के खरपतवार
      ta: புல் வகைக் களைகளுக்கு
    broadleaf:
      en: broad-leaved weeds
      hi: चौड़ी पत्ती के खरपतवार
      ta: அகன்ற இலைக் களைகளுக்கு
    sedges:
      en: nut grass
      hi: मोथा
      ta: கோரைக்கு
    mixed:
      en: mixed weeds
      hi: मिले-जुले खरपतवार
      ta: எல்லா வகைக் களைகளுக்கும்
  timed_herbicide:
    en: for {target}, {days} after sowing or planting, {remedy}
    hi: '{target} के लिए बुवाई या रोपाई के {days} बाद {remedy}'
    ta: '{target}, விதைப்பு அல்லது நடவுக்கு {days} கழித்து {remedy}'
sowing:
  title:
    en: Sowing {crop}
    hi: '{crop} की बुवाई'
    ta: '{crop} விதைப்பு'
  open:
    en: You can sow {crop} now, as its {season} window is {dates}.
    hi: '{crop} की बुवाई अभी कर सकते हैं, {season} का समय {dates} तक है।'
    ta: '{crop} இப்போது விதைக்கலாம்; {season} காலம் {dates} வரை.'
  closed:
    en: The next time to sow {crop} for {season} is {dates}.
    hi: '{season} में {crop} की बुवाई का अगला समय {dates} तक है।'
    ta: '{crop} அடுத்து {dates} வரை விதைக்கலாம்; அது {season}.'
  others:
    en: Another time is {periods}.
    hi: 'दूसरा समय: {periods}।'
    ta: 'மற்ற காலம்: {periods}.'
  choice_title:
    en: What to sow now
    hi: अभी क्या बोएँ
    ta: இப்போது என்ன விதைக்கலாம்
  choice:
    en: Now or within a month, it is the time to sow {crops}. Choose by your water and your market.
    hi: 'अभी या महीने भर में इनकी बुवाई का समय है: {crops}। अपना पानी और मंडी देखकर चुनें।'
    ta: 'இப்போது அல்லது ஒரு மாதத்துக்குள் விதைக்கக்கூடியவை: {crops}. உங்கள் தண்ணீர் வசதியையும் சந்தையையும் பார்த்துத் தேர்ந்தெடுங்கள்.'
  missed:
    en: It is too late now, as the last good day was {date}.
    hi: अब देर हो चुकी है, सही समय {date} तक था।
    ta: இப்போது தாமதம்; ஏற்ற காலம் {date} அன்றே முடிந்தது.
  choice_then:
    en: That is the time to sow {crops}. Choose by your water and your market.
    hi: उस समय {crops} बो सकते हैं। अपना पानी और मंडी देखकर चुनें।
    ta: அந்தப் பருவத்தில் {crops} விதைக்கலாம். தண்ணீர் வசதியையும் சந்தையையும் பார்த்துத் தேர்ந்தெடுங்கள்.
  months:
    en: In the plains, {crop} is usually sown or planted from {periods}.
    hi: मैदानी इलाकों में {crop} की बुवाई या रोपाई आम तौर पर {periods} तक होती है।
    ta: சமவெளியில் {crop} பொதுவாக {periods} வரை விதைக்கப்படும் அல்லது நடப்படும்.
seed:
  title:
    en: '{crop} seed and varieties'
    hi: '{crop}: बीज और किस्में'
    ta: '{crop} விதையும் ரகங்களும்'
  varieties:
    en: Good varieties of {crop} are {varieties}.
    hi: '{crop} की अच्छी किस्में हैं: {varieties}।'
    ta: 'நல்ல {crop} ரகங்கள்: {varieties}.'
  supplier:
    en: Buy certified stock, and ask your Krishi Vigyan Kendra which one suits your season and soil.
    hi: प्रमाणित बीज या पौधे ही लें, और अपने मौसम और मिट्टी के लिए सही किस्म कृषि विज्ञान केंद्र से पूछ लें।
    ta: சான்று பெற்றதையே வாங்குங்கள்; உங்கள் பட்டத்துக்கும் மண்ணுக்கும் ஏற்றதை வேளாண் அறிவியல் நிலையத்தில் கேளுங்கள்.
  weight:
    en: For {area} of {crop}, you need {amount} of seed.
    hi: '{area} {crop} के लिए {amount} बीज लगेगा।'
    ta: '{area} {crop} பயிரிட {amount} விதை தேவை.'
  count:
    en: For {area} of {crop}, you need {amount}.
    hi: '{area} {crop} के लिए {amount} लगेंगे।'
    ta: '{area} {crop} பயிரிட {amount} தேவை.'
  spacing:
    en: For {crop}, keep {row} between rows and {plant} between plants.
    hi: '{crop} की कतारों के बीच {row} और पौधों के बीच {plant} दूरी रखें।'
    ta: '{crop} வரிசைகளுக்கு இடையே {row}, செடிகளுக்கு இடையே {plant} இடைவெளி விடுங்கள்.'
  row_spacing:
    en: Sow {crop} in rows {row} apart.
    hi: '{crop} की कतारों के बीच {row} दूरी रखें।'
    ta: '{crop} வரிசைகளுக்கு இடையே {row} இடைவெளி விடுங்கள்.'
  listed_variety:
    en: '{name} is recommended for your region, but I have no more details of it.'
    hi: '{name} आपके इलाके के लिए सुझाई गई किस्म है, पर इसका और ब्योरा मेरे पास नहीं है।'
    ta: '{name} உங்கள் பகுதிக்குப் பரிந்துரைக்கப்பட்ட ரகம்; மேல் விவரம் என்னிடம் இல்லை.'
  unknown_variety:
    en: I have no details of {name}.
    hi: '{name} का ब्योरा मेरे पास नहीं है।'
    ta: '{name} பற்றிய விவரம் என்னிடம் இல்லை.'
  unknown_fit:
    en: I do not know which of them suits that season or condition, so ask your Krishi Vigyan Kendra before you buy.
    hi: इनमें से कौन सी उस मौसम या हालात के लिए ठीक है, यह मुझे नहीं पता, इसलिए खरीदने से पहले कृषि विज्ञान केंद्र से पूछ लें।
    ta: இவற்றில் எது அந்தப் பட்டத்துக்கோ சூழலுக்கோ ஏற்றது என்று எனக்குத் தெரியாது; வாங்கும் முன் வேளாண் அறிவியல் நிலையத்தில் கேளுங்கள்.
harvest:
  title:
    en: Harvesting {crop}
    hi: '{crop} की कटाई'
    ta: '{crop} அறுவடை'
  duration:
    en: '{crop} takes {duration} from sowing or planting.'
    hi: '{crop} की फसल बुवाई या रोपाई से {duration} लेती है।'
    ta: '{crop} பயிரின் வயது விதைப்பு அல்லது நடவிலிருந்து {duration}.'
  expected:
    en: The {crop} at {field} should finish its season around {date}, in {days}.
    hi: '{field} में {crop} की फसल {days} बाद, {date} के आसपास पूरी होनी चाहिए।'
    ta: '{field}: {crop} பயிர் இன்னும் {days} கழித்து, {date} வாக்கில் முற்றும்.'
  due:
    en: By its age, the {crop} at {field} has been ready since {date}.
    hi: उम्र के हिसाब से {field} में {crop} की फसल {date} से तैयार है।
    ta: '{field}: வயதுப்படி {crop} பயிர் {date} முதல் அறுவடைக்குத் தயார்.'
  storage:
    en: 'After harvesting {crop}: {advice}'
    hi: '{crop} की कटाई के बाद: {advice}'
    ta: '{crop} அறுவடைக்குப் பின்: {advice}'
planting:
  open:
    en: You can plant {crop} now, as its {season} window is {dates}.
    hi: '{crop} अभी लगा सकते हैं, {season} का समय {dates} तक है।'
    ta: '{crop} இப்போது நடலாம்; {season} காலம் {dates} வரை.'
  closed:
    en: The next time to plant {crop} for {season} is {dates}.
    hi: '{season} में {crop} लगाने का अगला समय {dates} तक है।'
    ta: '{crop} அடுத்து {dates} வரை நடலாம்; அது {season}.'
irrigation:
  en: 'Watering {crop}: {advice}'
  hi: '{crop} की सिंचाई: {advice}'
  ta: '{crop} பாசனம்: {advice}'
