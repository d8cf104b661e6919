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
  aliases: [seed availability, availability of seed, buy seed, buy seeds, certified seed, germination test, बीज कहां, बीज कहाँ, प्रमाणित बीज, अंकुरण जांच, beej kahan, beej kaha, விதை எங்கே, சான்று விதை, முளைப்புத் திறன், vithai enga, seeds availability, seedling availability, seed available, बीज कहां मिलेगा, விதை கிடைக்கும் இடம்]
  facts:
    - text:
        en: Buy tagged, certified seed from the government seed store, a Krishi Vigyan Kendra or a licensed dealer, and keep the bill. To test it, sprout 100 seeds in a damp cloth; about 80 should grow.
        hi: टैग वाला प्रमाणित बीज सरकारी बीज भंडार, कृषि विज्ञान केंद्र या लाइसेंसी दुकान से लें और बिल रखें। परखने के लिए 100 दाने गीले कपड़े में रखें; करीब 80 उगने चाहिए।
        ta: சான்று அட்டையுள்ள விதையை வேளாண் விரிவாக்க மையம், வேளாண் அறிவியல் நிலையம் அல்லது உரிமம் பெற்ற கடையில் வாங்கி, ரசீதை வையுங்கள். 100 விதைகளை ஈரத் துணியில் வைத்தால் சுமார் 80 முளைக்க வேண்டும்.
      sources: [model_written]
    - crops: [mango, citrus, coconut, banana, guava, papaya, pomegranate, sapota, amla, ber, litchi, jackfruit, cashew, arecanut, apple, jasmine, rose, napier, dragon_fruit]
      text:
        en: Buy saplings or cuttings from a government horticulture farm, an agricultural university or an accredited nursery, and keep the bill. The block horticulture office knows who has stock.
        hi: पौधे या कलमें सरकारी उद्यान नर्सरी, कृषि विश्वविद्यालय या मान्यता वाली नर्सरी से लें और बिल रखें। किसके पास माल है, यह ब्लॉक का उद्यान कार्यालय बता देगा।
        ta: கன்றுகளையும் கரணைகளையும் அரசுத் தோட்டக்கலைப் பண்ணை, வேளாண் பல்கலைக்கழகம் அல்லது அங்கீகரிக்கப்பட்ட நாற்றங்காலில் வாங்கி, ரசீதை வையுங்கள். இருப்பு விவரத்தை வட்டாரத் தோட்டக்கலை அலுவலகத்தில் கேளுங்கள்.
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

- code: rice_intensification
  category: sowing
  name: {en: the SRI method, hi: श्री विधि, ta: திருந்திய நெல் சாகுபடி}
  aliases: [sri method, sri vidhi, shri vidhi, sri paddy, sri cultivation, sri technique, system of rice intensification, ஒற்றை நாற்று, செம்மை நெல்]
  facts:
    - text:
        en: In the SRI method, plant single two-week-old paddy seedlings 25 centimetres apart each way. Keep the soil moist instead of flooded, and run a weeder every ten days.
        hi: श्री विधि में धान की दो हफ्ते की एक-एक पौध दोनों ओर 25 सेंटीमीटर दूरी पर रोपें। खेत भरने के बजाय नम रखें और हर दस दिन में वीडर चलाएं।
        ta: திருந்திய நெல் சாகுபடியில் இரு வார நாற்றை ஒவ்வொன்றாக, இருபுறமும் 25 சென்டிமீட்டர் இடைவெளியில் நடுங்கள். நீர் தேக்காமல் ஈரமாக வைத்து, பத்து நாளுக்கு ஒருமுறை களைக்கருவி ஓட்டுங்கள்.
      sources: [tnau_agriculture, model_written]

- code: zero_tillage
  category: sowing
  name: {en: sowing without ploughing, hi: बिना जुताई बुवाई, ta: உழவில்லா விதைப்பு}
  aliases: [zero tillage, zero till, happy seeder, super seeder, smart seeder, जीरो टिलेज, हैप्पी सीडर, सुपर सीडर]
  facts:
    - text:
        en: A Happy Seeder or zero-till drill sows wheat straight into paddy stubble. Spread the straw evenly, sow into moist soil with about 45 kg of seed an acre, and watch for rats.
        hi: हैप्पी सीडर या ज़ीरो टिल ड्रिल से गेहूं सीधे धान के ठूंठों में बोया जाता है। पराली बराबर फैलाएं, नम खेत में करीब 45 किलो बीज प्रति एकड़ बोएं और चूहों पर नज़र रखें।
        ta: ஹேப்பி சீடர் அல்லது உழவில்லா விதைக்கருவி நெல் தாளிலேயே கோதுமையை விதைக்கும். வைக்கோலைச் சீராகப் பரப்பி, ஈர மண்ணில் ஏக்கருக்குச் சுமார் 45 கிலோ விதைத்து, எலிகளைக் கவனியுங்கள்.
      sources: [model_written]
