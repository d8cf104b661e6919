# docs/safety.md lists the guidance behind each reply. The app's emergency.json has the same first
# aid as steps, since it must be readable without a network: change both together.
replies:
  swallowed_poison:
    en: Call 108 for an ambulance now, or 112. Do not make them vomit, and give no milk, salt water or anything else. Wash off any that is on the skin, lay them on their side, and take them to hospital with the container even if they seem well.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। उल्टी न कराएँ, और दूध, नमक का पानी या कुछ और न पिलाएँ। शरीर पर लगी दवा धो दें, करवट पर लिटाएँ, और ठीक लगें तब भी दवा के डिब्बे के साथ अस्पताल ले जाएँ।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். வாந்தி எடுக்க வைக்காதீர்கள்; பால், உப்புத் தண்ணீர் எதுவும் கொடுக்காதீர்கள். உடலில் பட்ட மருந்தைக் கழுவி, ஒருக்களித்துப் படுக்க வைத்து, நன்றாகத் தெரிந்தாலும் மருந்து டப்பாவுடன் மருத்துவமனைக்குக் கொண்டு செல்லுங்கள்.
  poison_exposure:
    en: Call 108 for an ambulance now, or 112. Move them to fresh air, take off soaked clothes, wash the skin with soap, and rinse a splashed eye for 15 minutes. Lay them on their side, do not make them vomit or drink, and take the container to the hospital.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। खुली हवा में ले जाएँ, दवा लगे कपड़े उतारें, शरीर साबुन से धोएँ, और आँख में गई हो तो 15 मिनट पानी से धोएँ। करवट पर लिटाएँ, उल्टी न कराएँ, कुछ न पिलाएँ, और दवा का डिब्बा अस्पताल ले जाएँ।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். காற்றோட்டமான இடத்துக்கு மாற்றி, மருந்து பட்ட உடையை நீக்கி, உடலைச் சோப்பால் கழுவுங்கள்; கண்ணில் பட்டிருந்தால் 15 நிமிடம் நீரில் கழுவுங்கள். ஒருக்களித்துப் படுக்க வையுங்கள், வாந்தி எடுக்க வைக்காதீர்கள், குடிக்க எதுவும் தராதீர்கள், மருந்து டப்பாவை மருத்துவமனைக்கு எடுத்துச் செல்லுங்கள்.
  poison_in_eye:
    en: Call 108 for an ambulance now, or 112. Hold the eye open and rinse it with clean running water for at least 15 minutes, starting at once. Use no drops, and take the container to the hospital.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। आँख खुली रखकर तुरंत साफ़ बहते पानी से कम से कम 15 मिनट धोएँ। आँख में कोई दवा न डालें, और डिब्बा अस्पताल ले जाएँ।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். கண்ணைத் திறந்து வைத்து, சுத்தமான ஓடும் நீரில் இப்போதே குறைந்தது 15 நிமிடம் கழுவுங்கள். சொட்டு மருந்து போடாதீர்கள்; டப்பாவை மருத்துவமனைக்கு எடுத்துச் செல்லுங்கள்.
  bite:
    en: Call 108 for an ambulance now, or 112. Keep them calm and the limb still, take off rings and anything tight, and carry them to a hospital. Do not tie, cut or suck the wound, and lose no time on a healer.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। उन्हें शांत रखें, वह अंग हिलने न दें, अंगूठी और कसी चीज़ें उतारें, और उठाकर अस्पताल ले जाएँ। घाव को न बाँधें, न काटें, न चूसें, और झाड़-फूँक में समय न गँवाएँ।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். கடிபட்ட இடத்தை அசைக்காமல், மோதிரம் போன்ற இறுக்கமானவற்றைக் கழற்றி, மருத்துவமனைக்குத் தூக்கிச் செல்லுங்கள். காயத்தைக் கட்டவோ கீறவோ உறிஞ்சவோ கூடாது; நாட்டு வைத்தியத்தில் நேரத்தை வீணாக்காதீர்கள்.
  electric_shock:
    en: Call 108 for an ambulance now, or 112. Do not touch them until the power is off at the main switch, and stay far from a fallen line and the water around it. Once it is safe, if they are not breathing, press hard and fast on the middle of the chest.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। मेन स्विच बंद होने तक उन्हें न छुएँ, और टूटे तार व उसके पास के पानी से बहुत दूर रहें। बिजली कटने के बाद साँस न चले तो छाती के बीच ज़ोर से और तेज़ी से दबाते रहें।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். மெயின் சுவிட்சை அணைக்கும் வரை அவரைத் தொடாதீர்கள்; அறுந்த கம்பியையும் அதன் அருகிலுள்ள நீரையும் நெருங்காதீர்கள். மின்சாரம் நின்ற பிறகு மூச்சு இல்லையென்றால், நடு மார்பை வேகமாகவும் பலமாகவும் அழுத்துங்கள்.
  lightning:
    en: Call 108 for an ambulance now, or 112. They are safe to touch, so move them into a building, away from trees. If they are not breathing, press hard and fast on the middle of the chest.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। उन्हें छूने में खतरा नहीं है, पेड़ों से दूर पक्के मकान में ले जाएँ। साँस न चले तो छाती के बीच ज़ोर से और तेज़ी से दबाते रहें।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். அவரைத் தொடுவதில் ஆபத்து இல்லை; மரங்களை விட்டு விலகி, கட்டடத்துக்குள் கொண்டு செல்லுங்கள். மூச்சு இல்லையென்றால், நடு மார்பை வேகமாகவும் பலமாகவும் அழுத்துங்கள்.
  heat_stroke:
    en: Call 108 for an ambulance now, or 112. Lay them in the shade, wet the whole body with water and fan them. Give water or ORS only if they are fully awake.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। छाँव में लिटाएँ, पूरा शरीर पानी से भिगोएँ और हवा करें। पूरे होश में हों तभी पानी या ओआरएस पिलाएँ।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். நிழலில் படுக்க வைத்து, உடல் முழுவதையும் நீரால் நனைத்து விசிறுங்கள். முழு நினைவு இருந்தால் மட்டும் தண்ணீரோ ஓஆர்எஸ் கரைசலோ கொடுங்கள்.
  injury:
    en: Call 108 for an ambulance now, or 112. Switch off any machine or live wire, and press firmly on any bleeding with a clean cloth without letting go. If the head, neck, back or a bone is hurt, move them only out of danger.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। मशीन या बिजली चालू हो तो बंद करें, और खून बहे तो साफ़ कपड़े से कसकर दबाए रखें। सिर, गर्दन, पीठ या हड्डी में चोट हो तो खतरे से हटाने के सिवा न हिलाएँ।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். இயந்திரத்தையும் மின்சாரத்தையும் நிறுத்துங்கள்; ரத்தம் வந்தால் சுத்தமான துணியால் விடாமல் அழுத்திப் பிடியுங்கள். தலை, கழுத்து, முதுகு அல்லது எலும்பில் அடிபட்டிருந்தால், ஆபத்திலிருந்து விலக்க மட்டுமே அவரை நகர்த்துங்கள்.
  burn:
    en: Call 108 for an ambulance now, or 112. Smother any flames with a thick blanket, then keep pouring cool water on the burn. Cover it with a clean cloth, and use no oil, paste or ice.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। आग मोटे कंबल से बुझाएँ, फिर जली जगह पर ठंडा पानी डालते रहें। साफ़ कपड़े से ढकें, और तेल, लेप या बर्फ़ न लगाएँ।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். கனமான போர்வையால் தீயை அணைத்து, காயத்தில் குளிர்ந்த நீரை ஊற்றிக்கொண்டே இருங்கள். சுத்தமான துணியால் மூடுங்கள்; எண்ணெய், பசை, ஐஸ் எதுவும் வைக்காதீர்கள்.
  collapse:
    en: Call 108 for an ambulance now, or 112. If a wire or pump is near, cut the power before you go to them. If they are breathing, lay them on their side, and if not, press hard and fast on the middle of the chest. Give nothing to drink, and never follow someone into a well or deep water.
    hi: अभी एम्बुलेंस के लिए 108 पर फ़ोन करें, न लगे तो 112 पर। पास में तार या मोटर हो तो पास जाने से पहले बिजली बंद कराएँ। साँस चल रही हो तो करवट पर लिटाएँ, न चले तो छाती के बीच ज़ोर से और तेज़ी से दबाते रहें। कुछ न पिलाएँ, और किसी के पीछे कुएँ या गहरे पानी में न उतरें।
    ta: உடனே 108 ஆம்புலன்ஸை அழையுங்கள், கிடைக்காவிட்டால் 112 எண்ணை அழையுங்கள். அருகில் மின்கம்பியோ மோட்டாரோ இருந்தால், நெருங்கும் முன் மின்சாரத்தை நிறுத்துங்கள். மூச்சு இருந்தால் ஒருக்களித்துப் படுக்க வையுங்கள்; இல்லையென்றால் நடு மார்பை வேகமாகவும் பலமாகவும் அழுத்துங்கள். குடிக்க எதுவும் தராதீர்கள்; யாரையும் தொடர்ந்து கிணற்றிலோ ஆழமான நீரிலோ இறங்காதீர்கள்.
  self_harm:
    en: 'I am so sorry that things are this hard, and I am glad you told me. Please call Tele-MANAS on 14416 now: it is free, and someone will listen, day or night. Whether this is you or someone close to you, stay with a person you trust, away from pesticides, and call 108 if anyone is in danger.'
    hi: यह सुनकर बहुत दुख हुआ, अच्छा किया जो आपने बताया। अभी टेली-मानस 14416 पर फ़ोन करें, यह मुफ़्त है और दिन हो या रात, कोई आपकी बात सुनेगा। बात आपकी हो या किसी अपने की, भरोसे के इंसान के साथ और कीटनाशकों से दूर रहें, और जान का खतरा हो तो 108 बुलाएँ।
    ta: இவ்வளவு கஷ்டம் என்று கேட்க வருத்தமாக இருக்கிறது, நீங்கள் சொன்னது நல்லது. இப்போதே டெலி-மனஸ் 14416 எண்ணை அழையுங்கள்; இது இலவசம், இரவும் பகலும் உங்கள் பேச்சைக் கேட்க ஒருவர் இருக்கிறார். இது உங்களுக்கோ நெருங்கியவருக்கோ, நம்பிக்கையான ஒருவருடன், பூச்சிக்கொல்லிகளை விட்டு விலகி இருங்கள்; உயிருக்கு ஆபத்து என்றால் 108 எண்ணை அழையுங்கள்.
  animal:
    en: Call a vet now, or the animal helpline on 1962, and 108 if a person is hurt too. Keep the animal in the shade, away from sprayed fodder, pesticides and fertilizer. Give it no medicine, urea or farm chemical unless the vet says so.
    hi: अभी पशु डॉक्टर को या पशु हेल्पलाइन 1962 पर फ़ोन करें, और किसी इंसान को भी कुछ हुआ हो तो 108 पर। पशु को छाँव में, दवा छिड़के चारे, कीटनाशक और खाद से दूर रखें। डॉक्टर से पूछे बिना कोई दवा, यूरिया या खेती का रसायन न दें।
    ta: உடனே கால்நடை மருத்துவரையோ 1962 உதவி எண்ணையோ அழையுங்கள்; மனிதருக்கும் பாதிப்பு என்றால் 108 எண்ணை அழையுங்கள். கால்நடையை நிழலில், மருந்து தெளித்த தீவனம், பூச்சிக்கொல்லி, உரம் ஆகியவற்றிலிருந்து விலக்கி வையுங்கள். மருத்துவர் சொல்லாமல் மருந்தோ யூரியாவோ பயிர் ரசாயனமோ கொடுக்காதீர்கள்.
services:
  ambulance:
    name:
      en: Ambulance
      hi: एम्बुलेंस
      ta: ஆம்புலன்ஸ்
    question:
      en: Is someone hurt or unwell? If so, call 108 for an ambulance now.
      hi: क्या किसी को चोट लगी है या तबीयत बिगड़ी है? ऐसा है तो अभी एम्बुलेंस के लिए 108 पर फ़ोन करें।
      ta: யாருக்காவது அடிபட்டதா, உடல்நிலை சரியில்லையா? அப்படியானால் உடனே 108 ஆம்புலன்ஸை அழையுங்கள்.
  self_harm:
    name:
      en: Tele-MANAS helpline
      hi: टेली-मानस हेल्पलाइन
      ta: டெலி-மனஸ் உதவி எண்
    question:
      en: Are you, or is someone close to you, thinking of ending their life? If so, please call Tele-MANAS on 14416, where someone will listen, day or night. If anyone is hurt, call 108.
      hi: क्या आपके या किसी अपने के मन में जान देने का खयाल आ रहा है? ऐसा है तो टेली-मानस 14416 पर फ़ोन करें, वहाँ दिन-रात कोई आपकी बात सुनेगा। किसी की तबीयत बिगड़ी हो तो 108 बुलाएँ।
      ta: உங்களுக்கோ நெருங்கியவருக்கோ உயிரை விடும் எண்ணம் வருகிறதா? அப்படியானால் டெலி-மனஸ் 14416 எண்ணை அழையுங்கள், இரவும் பகலும் கேட்க ஒருவர் இருக்கிறார். யாருக்காவது ஆபத்து என்றால் 108 எண்ணை அழையுங்கள்.
  animal:
    name:
      en: Animal helpline
      hi: पशु हेल्पलाइन
      ta: கால்நடை உதவி எண்
    question:
      en: Is an animal sick or hurt? If so, call a vet, or the animal helpline on 1962.
      hi: क्या कोई पशु बीमार या घायल है? ऐसा है तो पशु डॉक्टर को या पशु हेल्पलाइन 1962 पर फ़ोन करें।
      ta: கால்நடைக்கு நோயா, அடிபட்டதா? அப்படியானால் கால்நடை மருத்துவரையோ 1962 உதவி எண்ணையோ அழையுங்கள்.
counselling:
  en: No one should be alone now, and Tele-MANAS on 14416 will listen at any hour.
  hi: इस समय कोई अकेला न रहे, और टेली-मानस 14416 पर किसी भी समय बात कर सकते हैं।
  ta: இப்போது யாரும் தனியாக இருக்க வேண்டாம்; டெலி-மனஸ் 14416 எண்ணில் எந்த நேரமும் பேசலாம்.
withheld:
  en: You matter more than the crop, so let us leave sprays and chemicals for another day. Please talk to someone you trust, or to Tele-MANAS on 14416. I can still help with watering, weather, prices, loans and insurance.
  hi: आप फसल से ज़्यादा ज़रूरी हैं, इसलिए दवा और रसायन की बात किसी और दिन करेंगे। किसी अपने से या टेली-मानस 14416 पर बात कीजिए। सिंचाई, मौसम, भाव, कर्ज़ और बीमे में मैं अब भी मदद कर सकती हूँ।
  ta: பயிரை விட நீங்கள் முக்கியம், அதனால் மருந்து, ரசாயனம் பற்றி இன்னொரு நாள் பேசலாம். நம்பிக்கையான ஒருவரிடமோ டெலி-மனஸ் 14416 எண்ணிலோ பேசுங்கள். பாசனம், வானிலை, விலை, கடன், காப்பீடு பற்றி இப்போதும் உதவுகிறேன்.
private_title:
  en: Conversation
  hi: बातचीत
  ta: உரையாடல்
