- code: seed_treatment
  category: sowing
  name: {en: seed treatment, hi: बीज उपचार, ta: விதை நேர்த்தி}
  aliases: [treat seed, treat the seed, बीजोपचार, बीज शोधन, beej upchar, bij upchar, vithai nerthi]
  facts:
    - text:
        en: Treat seed with Trichoderma or a fungicide first, an insecticide next if needed, and biofertilizer last, each as its label says. Dry it in the shade and sow it the same day.
        hi: बीज पर पहले ट्राइकोडर्मा या फफूंदनाशक, फिर ज़रूरत हो तो कीटनाशक और आखिर में जैव उर्वरक, लेबल के अनुसार लगाएं। छाया में सुखाकर उसी दिन बोएं।
        ta: முதலில் டிரைக்கோடெர்மா அல்லது பூஞ்சாணக்கொல்லி, தேவையானால் பூச்சிக்கொல்லி, கடைசியில் உயிர் உரம் என லேபிளின்படி விதையில் கலக்குங்கள். நிழலில் உலர்த்தி அன்றே விதையுங்கள்.
      details:
        - en: Never eat treated seed or feed it to animals.
          hi: उपचारित बीज न खुद खाएं न पशुओं को खिलाएं।
          ta: நேர்த்தி செய்த விதையை உண்ணவோ கால்நடைக்குத் தரவோ கூடாது.
      sources: [model_written]

- code: buying_seed
  category: sowing
  name: {en: buying good seed, hi: अच्छा बीज खरीदना, ta: நல்ல விதை வாங்குதல்}
  aliases: [seed availability, availability of seed, buy seed, buy seeds, certified seed, germination test, बीज कहां, बीज कहाँ, प्रमाणित बीज, अंकुरण जांच, beej kahan, beej kaha, விதை எங்கே, சான்று விதை, முளைப்புத் திறன், vithai enga]
  facts:
    - text:
        en: Buy tagged, certified seed from the government seed store, a Krishi Vigyan Kendra or a licensed dealer, and keep the bill. To test it, sprout 100 seeds in a damp cloth; about 80 should grow.
        hi: टैग वाला प्रमाणित बीज सरकारी बीज भंडार, कृषि विज्ञान केंद्र या लाइसेंसी दुकान से लें और बिल रखें। परखने के लिए 100 दाने गीले कपड़े में रखें; करीब 80 उगने चाहिए।
        ta: சான்று அட்டையுள்ள விதையை வேளாண் விரிவாக்க மையம், வேளாண் அறிவியல் நிலையம் அல்லது உரிமம் பெற்ற கடையில் வாங்கி, ரசீதை வையுங்கள். 100 விதைகளை ஈரத் துணியில் வைத்தால் சுமார் 80 முளைக்க வேண்டும்.
      sources: [model_written]

- code: crop_rotation
  category: sowing
  name: {en: rotation and intercropping, hi: फसल चक्र और सहफसली खेती, ta: பயிர்ச் சுழற்சி மற்றும் ஊடுபயிர்}
  aliases: [crop rotation, intercrop, intercropping, inter crop, mixed cropping, फसल चक्र, सहफसली, अंतरवर्तीय, fasal chakra, ஊடுபயிர், ஊடு பயிர், பயிர் சுழற்சி, oodu payir]
  facts:
    - text:
        en: Follow a cereal with a pulse or oilseed, and do not repeat one crop family in the same field. In wide-spaced crops and young orchards, grow a short pulse such as green gram or black gram between the rows.
        hi: अनाज के बाद दलहन या तिलहन लें और एक ही कुल की फसल उसी खेत में न दोहराएं। चौड़ी कतार वाली फसलों और नए बागों में बीच में मूंग या उड़द जैसी छोटी दलहन बोएं।
        ta: தானியத்துக்குப் பின் பயறு அல்லது எண்ணெய் வித்து பயிரிடுங்கள்; ஒரே வகைப் பயிரைத் தொடர வேண்டாம். அகல இடைவெளிப் பயிரிலும் இளம் தோப்பிலும் உளுந்து, பாசிப்பயறை ஊடுபயிராக இடுங்கள்.
      sources: [model_written]
