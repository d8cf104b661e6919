- code: limit_nitrogen
  text:
    en: Hold back extra urea, which makes it worse.
    hi: ज़्यादा यूरिया न डालें, उससे यह और बढ़ता है।
    ta: கூடுதல் யூரியா இடாதீர்கள்; அதனால் பாதிப்பு அதிகமாகும்.
- code: remove_diseased_leaves
  text:
    en: Remove the worst leaves and destroy them away from the field.
    hi: ज़्यादा रोगी पत्तियां तोड़कर खेत से दूर नष्ट करें।
    ta: அதிகம் பாதித்த இலைகளை அகற்றி வயலுக்கு வெளியே அழியுங்கள்.
- code: remove_sick_plants
  text:
    en: Pull out the sick plants with their roots and destroy them.
    hi: रोगी पौधे जड़ समेत उखाड़कर नष्ट करें।
    ta: நோயுற்ற செடிகளை வேரோடு பிடுங்கி அழியுங்கள்.
- code: remove_virus_plants
  text:
    en: Pull out and bury the sick plants early; a spray cannot cure them and only checks the insects that spread it.
    hi: रोगी पौधे जल्दी उखाड़कर दबा दें; दवा से वे ठीक नहीं होते, सिर्फ रोग फैलाने वाले कीट रुकते हैं।
    ta: நோயுற்ற செடிகளை உடனே பிடுங்கிப் புதையுங்கள்; மருந்து அவற்றைக் குணமாக்காது, நோய் பரப்பும் பூச்சியை மட்டுமே தடுக்கும்.
- code: bag_diseased_ears
  text:
    en: Cover each diseased ear or shoot with a bag, cut it and destroy it away from the field.
    hi: हर रोगी बाली या कल्ले को थैली से ढककर काटें और खेत से दूर नष्ट करें।
    ta: நோயுற்ற கதிர் அல்லது குருத்தைப் பையால் மூடி வெட்டி, வயலுக்கு வெளியே அழியுங்கள்.
- code: prune_dead_wood
  text:
    en: Cut diseased twigs back into healthy wood and destroy them.
    hi: रोगी टहनियां थोड़े स्वस्थ हिस्से समेत काटकर नष्ट करें।
    ta: நோயுற்ற கிளைகளைச் சிறிது நல்ல பகுதியுடன் சேர்த்து வெட்டி அழியுங்கள்.
- code: improve_drainage
  text:
    en: Drain standing water and irrigate only lightly.
    hi: खड़ा पानी निकालें और सिंचाई हल्की ही करें।
    ta: தேங்கிய நீரை வடித்து, லேசாக மட்டும் நீர் பாய்ச்சுங்கள்.
- code: keep_leaves_dry
  text:
    en: Do not wet the leaves or irrigate in cloudy, foggy weather.
    hi: बादल या कोहरे के मौसम में सिंचाई न करें और पत्तियां गीली न होने दें।
    ta: மேகமூட்டம், பனி உள்ள நாட்களில் நீர் பாய்ச்சாமல், இலை நனையாமல் பாருங்கள்.
- code: open_canopy
  text:
    en: Thin out crowded growth so that air and sun reach the leaves.
    hi: घनी बढ़वार छांटें ताकि पत्तियों तक हवा और धूप पहुंचे।
    ta: காற்றும் வெயிலும் இலைகளில் படும்படி அடர்த்தியைக் குறையுங்கள்.
- code: scout_patches
  text:
    en: Walk the field twice a week and deal with the first patches before they spread.
    hi: हफ्ते में दो बार खेत देखें और शुरुआती घेरों को फैलने से पहले संभालें।
    ta: வாரம் இருமுறை வயலைச் சுற்றிப் பார்த்து, முதல் திட்டுகளைப் பரவும் முன் கட்டுப்படுத்துங்கள்.
- code: contain_water
  text:
    en: Do not let water or tools pass from the sick patch to healthy plants.
    hi: रोगी हिस्से का पानी या औज़ार स्वस्थ पौधों तक न जाने दें।
    ta: நோயுள்ள பகுதியின் நீரும் கருவிகளும் நல்ல செடிகளுக்குப் போகாமல் பாருங்கள்.
- code: resistant_variety
  text:
    en: Next time choose a resistant variety recommended for your district.
    hi: अगली बार अपने ज़िले के लिए सुझाई गई रोधी किस्म लगाएं।
    ta: அடுத்த முறை உங்கள் மாவட்டத்துக்கான எதிர்ப்புத் திறன் ரகத்தைத் தேர்ந்தெடுங்கள்.
- code: clean_seed
  text:
    en: Do not keep seed or planting material from this field; buy certified stock.
    hi: इस खेत का बीज या पौध न रखें; प्रमाणित ही खरीदें।
    ta: இந்த வயலிலிருந்து விதையோ கன்றோ எடுக்காமல், சான்று பெற்றதை வாங்குங்கள்.
- code: rotate_crops
  text:
    en: Grow an unrelated crop in this field for the next two or three years.
    hi: अगले दो-तीन साल इस खेत में दूसरे कुल की फसल लें।
    ta: அடுத்த இரண்டு, மூன்று ஆண்டுகள் இந்த வயலில் வேறு வகைப் பயிர் செய்யுங்கள்.
- code: sow_on_time
  text:
    en: Next season sow at the recommended time, together with your neighbours.
    hi: अगली बार सही समय पर, पड़ोसियों के साथ ही बुवाई करें।
    ta: அடுத்த பருவத்தில் சரியான பட்டத்தில், அக்கம்பக்கத்தாருடன் ஒரே நேரத்தில் விதையுங்கள்.
- code: clear_residue
  text:
    en: After harvest remove or plough in the crop remains.
    hi: कटाई के बाद फसल के अवशेष हटा दें या मिट्टी में दबा दें।
    ta: அறுவடைக்குப் பின் பயிர்க் கழிவுகளை அகற்றுங்கள் அல்லது மடக்கி உழுங்கள்.
- code: balanced_fertilizer
  text:
    en: Give the full recommended manure and potash, because underfed plants suffer most.
    hi: गोबर खाद और पोटाश की पूरी मात्रा दें, क्योंकि कमज़ोर पौधों पर असर ज़्यादा होता है।
    ta: சத்து குறைந்த பயிரே அதிகம் பாதிக்கும், எனவே எருவும் பொட்டாஷும் முழு அளவில் இடுங்கள்.
- code: raised_nursery
  text:
    en: Water sparingly, remove the fallen seedlings and sow thinly on raised beds.
    hi: पानी कम दें, गिरी हुई पौध हटाएं और ऊंची क्यारी में छितरी बुवाई करें।
    ta: நீரைக் குறைத்து, மடிந்த நாற்றுகளை அகற்றி, மேட்டுப்பாத்தியில் கலக்கமாக விதையுங்கள்.
- code: clean_wound
  text:
    en: Cut away the rotten tissue and cover the wound with Bordeaux paste, made of 100 grams each of copper sulphate and lime in a litre of water.
    hi: सड़ा हिस्सा खुरचकर हटाएं और घाव पर एक लीटर पानी में 100 ग्राम नीला थोथा और उतने ही चूने से बना बोर्डो पेस्ट लगाएं।
    ta: அழுகிய பகுதியை வெட்டி நீக்கி, ஒரு லிட்டர் நீரில் மயில் துத்தம், சுண்ணாம்பு தலா 100 கிராம் கலந்த போர்டோ பசையைப் பூசுங்கள்.
- code: isolate_palm
  text:
    en: Dig a trench around the sick palm, water it separately and give it 5 kg of neem cake a year.
    hi: रोगी पेड़ के चारों ओर खाई खोदें, उसे अलग से पानी दें और साल में 5 किलो नीम की खली डालें।
    ta: நோயுற்ற மரத்தைச் சுற்றி அகழி வெட்டி, தனியாக நீர் பாய்ச்சி, ஆண்டுக்கு 5 கிலோ வேப்பம் புண்ணாக்கு இடுங்கள்.
- code: keep_from_food
  text:
    en: Do not eat the affected grain or feed it to animals, because it is poisonous.
    hi: रोगी दाने ज़हरीले होते हैं, इन्हें न खुद खाएं न पशुओं को खिलाएं।
    ta: பாதித்த தானியம் நச்சுத்தன்மை கொண்டது; அதை உண்ணவோ கால்நடைக்குத் தரவோ கூடாது.
- code: pull_parasite
  text:
    en: Pull out the parasite's shoots before they set seed and destroy them.
    hi: परजीवी के डंठल बीज बनने से पहले उखाड़कर नष्ट करें।
    ta: ஒட்டுண்ணிக் களையை விதை பிடிக்கும் முன் பிடுங்கி அழியுங்கள்.
- code: keep_collar_dry
  text:
    en: Drain the basin, and keep irrigation water from touching the stem.
    hi: थाले से पानी निकालें और सिंचाई का पानी तने से न लगने दें।
    ta: பாத்தியில் தேங்கிய நீரை வடித்து, பாசன நீர் தண்டில் படாமல் பார்த்துக்கொள்ளுங்கள்.
- code: starch_spray
  text:
    en: Boil 1 kg of fine flour in water, dilute it to 20 litres and spray it so that the film flakes off, and then treat the sucking insects that cause it.
    hi: 1 किलो मैदा पानी में उबालकर 20 लीटर घोल बनाकर छिड़कें ताकि परत उतर जाए, फिर इसे पैदा करने वाले रस चूसक कीटों का इलाज करें।
    ta: 1 கிலோ மைதாவை நீரில் காய்ச்சி 20 லிட்டராக்கித் தெளித்தால் படலம் உரிந்துவிடும்; பிறகு இதற்குக் காரணமான சாறு உறிஞ்சும் பூச்சிகளைக் கட்டுப்படுத்துங்கள்.
- code: cut_malformed_shoots
  text:
    en: Cut off each bunched shoot or flower cluster with 20 centimetres of healthy twig, and burn it.
    hi: हर गुच्छे वाली टहनी या बौर को 20 सेंटीमीटर स्वस्थ टहनी समेत काटकर जला दें।
    ta: கொத்தாக மாறிய குருத்து அல்லது பூங்கொத்தை 20 சென்டிமீட்டர் நல்ல கிளையுடன் வெட்டி எரியுங்கள்.
- code: spray_before_buds
  text:
    en: Once in October, and never on flowers, spray 65 ml of naphthyl acetic acid 4.5% in each 15 litre tank, wearing gloves and a mask.
    hi: अक्टूबर में एक बार, दस्ताने और मास्क पहनकर, 15 लीटर की टंकी में 65 मिली नेफ्थाइल एसिटिक एसिड 4.5% छिड़कें, बौर पर कभी नहीं।
    ta: அக்டோபரில் ஒரு முறை, கையுறையும் முகக்கவசமும் அணிந்து, 15 லிட்டர் டேங்குக்கு 65 மில்லி நாப்தைல் அசிட்டிக் அமிலம் 4.5% தெளியுங்கள்; பூக்களின் மேல் கூடாது.
- code: float_seed
  text:
    en: Before sowing, stir the seed into 10 litres of water with 1 kg of salt, discard what floats and rinse the rest.
    hi: बुवाई से पहले बीज को 10 लीटर पानी और 1 किलो नमक के घोल में डालें, तैरने वाला हटा दें और बाकी धो लें।
    ta: விதைக்கும் முன் 10 லிட்டர் நீரில் 1 கிலோ உப்பைக் கரைத்து விதையைப் போட்டு, மிதப்பதை நீக்கி மீதியைக் கழுவுங்கள்.
