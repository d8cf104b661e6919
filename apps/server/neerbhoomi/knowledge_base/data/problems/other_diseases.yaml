- code: bacterial_leaf_spot
  name: {en: bacterial blight, hi: जीवाणु झुलसा, ta: பாக்டீரியா கருகல் நோய்}
  aliases: [bacterial leaf spot, bacterial leaf blight, bacterial spot, jivanu jhulsa, jivanu angmari, जीवाणु अंगमारी]
  group: bacteria
  crop_codes: [guar, tomato, chilli, capsicum, cowpea, beans, sesame, soybean, castor, betel_vine]
  prevalence: 1
  leading_crop_codes: [guar]
  symptom_codes: [black_spots, leaf_drying, fruit_spots]
  question:
    en: Are there small water-soaked spots that turn black, with a yellow ring?
    hi: क्या छोटे गीले से धब्बे हैं जो काले पड़ जाते हैं और उनके चारों ओर पीला घेरा है?
    ta: நீர் கசிந்தது போன்ற சிறு புள்ளிகள் மஞ்சள் வளையத்துடன் கருப்பாகின்றனவா?
  practices: [remove_diseased_leaves, keep_leaves_dry, clean_seed]
  remedies:
    - {ingredient: pseudomonas}
  sources: [model_written]

- code: pomegranate_bacterial_blight
  name: {en: bacterial blight, hi: तेलिया रोग, ta: பாக்டீரியா கருகல் நோய்}
  aliases: [oily spot, oil spot, telya, teliya, blight, bacterial leaf blight, तेल्या]
  group: bacteria
  crop_codes: [pomegranate]
  prevalence: 3
  symptom_codes: [fruit_spots, black_spots, fruit_cracking]
  question:
    en: Do the fruits have oily black spots that crack open?
    hi: क्या फलों पर तेल जैसे काले धब्बे हैं जो फट जाते हैं?
    ta: பழங்களில் எண்ணெய் போன்ற கரும்புள்ளிகள் தோன்றி வெடிக்கின்றனவா?
  practices: [prune_dead_wood, remove_damaged_fruit]
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [model_written]

- code: tree_leaf_spot
  name: {en: leaf spot, hi: पत्ती धब्बा रोग, ta: இலைப்புள்ளி நோய்}
  aliases: [leafspot, blight, leaf blight, alternaria, marssonina, leaf blotch, premature leaf fall, shot hole, dhabba rog, jhulsa, धब्बा रोग, झुलसा, இலைப்புள்ளி, இலைக் கருகல், ilai pulli noi]
  group: fungus
  crop_codes: [apple, pear, peach, plum, apricot, walnut, sapota, ber, amla, litchi, jackfruit, custard_apple, jamun, fig, drumstick, coconut, arecanut, cardamom, betel_vine, coffee, teak]
  prevalence: 2
  symptom_codes: [brown_spots, leaf_drop, leaf_drying]
  question:
    en: After wet weather, did the leaves get brown spots and dry or fall early?
    hi: क्या नम मौसम के बाद पत्तियों पर भूरे धब्बे आए और वे जल्दी सूख या गिर रही हैं?
    ta: ஈரமான வானிலைக்குப் பின் இலைகளில் பழுப்புப் புள்ளிகள் வந்து, சீக்கிரம் காய்கின்றனவா?
  practices: [remove_diseased_leaves, open_canopy]
  remedies:
    - {ingredient: bordeaux_mixture, crop_codes: [sapota, ber, amla, litchi, jackfruit, custard_apple, jamun, fig, coconut, arecanut, coffee, teak]}
    - {ingredient: pseudomonas}
  sources: [model_written]

- code: tree_root_rot
  name: {en: root and collar rot, hi: जड़ और तना गलन, ta: வேர் மற்றும் அடித்தண்டு அழுகல்}
  aliases: [root rot, rootrot, collar rot, foot rot, stem rot, white root rot, quick wilt, jad galan, jad sadan, tana galan, जड़ गलन, जड़ सड़न, तना गलन, வேர் அழுகல், ver azhugal]
  group: fungus
  crop_codes: [apple, pear, peach, plum, apricot, papaya, citrus, guava, pomegranate, drumstick, black_pepper, betel_vine, dragon_fruit]
  prevalence: 2
  leading_crop_codes: [papaya, black_pepper]
  symptom_codes: [root_rot, stem_rot, wilting, yellow_leaves]
  question:
    en: Is the bark at soil level or on the roots soft and rotten?
    hi: क्या ज़मीन के पास या जड़ों की छाल नरम होकर सड़ रही है?
    ta: தரை மட்டத்தில் அல்லது வேரில் பட்டை மென்மையாகி அழுகியுள்ளதா?
  practices: [keep_collar_dry, clean_wound]
  is_practice_first: true
  remedies:
    - {ingredient: trichoderma, method: soil}
  sources: [model_written]

- code: stem_canker
  name: {en: canker, hi: कैंकर रोग, ta: பட்டைப் புண் நோய்}
  aliases: [stem canker, bark canker, cankar, kenkar, कैंकर]
  group: fungus
  crop_codes: [apple, pear, peach, plum, apricot]
  prevalence: 2
  symptom_codes: [twig_dieback, stem_rot, gum_oozing]
  question:
    en: Does the bark have sunken, cracked or papery dead patches?
    hi: क्या छाल पर धंसे, फटे या कागज़ जैसे सूखे घाव हैं?
    ta: பட்டையில் குழிந்த, வெடித்த அல்லது உரியும் காய்ந்த திட்டுகள் உள்ளதா?
  practices: [clean_wound, prune_dead_wood]
  sources: [model_written]

- code: citrus_scab
  name: {en: scab, hi: स्कैब रोग, ta: பொருக்கு நோய்}
  aliases: [citrus scab, स्कैब]
  group: fungus
  crop_codes: [citrus]
  prevalence: 1
  symptom_codes: [fruit_spots, leaf_curl]
  question:
    en: Are there corky warts, without a yellow ring, on twisted leaves and fruit?
    hi: क्या मुड़ी पत्तियों और फलों पर बिना पीले घेरे के खुरदरे मस्से हैं?
    ta: சுருண்ட இலைகளிலும் காய்களிலும் மஞ்சள் வளையமில்லாத சொரசொரப்பான மருக்கள் உள்ளதா?
  practices: [prune_dead_wood]
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [model_written]

- code: sooty_mould
  name: {en: sooty mould, hi: काली फफूंद, ta: கரும்படல நோய்}
  aliases: [sooty mold, shooty mould, karumpadalam]
  group: fungus
  crop_codes: [mango, citrus, guava, sapota, coconut]
  prevalence: 1
  symptom_codes: [black_powder, sticky_leaves]
  question:
    en: Does a black film rub off the leaves, leaving them green beneath?
    hi: क्या पत्तियों की काली परत रगड़ने से उतर जाती है और नीचे पत्ती हरी है?
    ta: இலையின் கருப்புப் படலம் தேய்த்தால் நீங்கி, அடியில் பச்சையாக உள்ளதா?
  practices: [starch_spray, open_canopy]
  is_practice_first: true
  remedies:
    - {ingredient: neem}
  sources: [model_written]

- code: phytophthora_blight
  name: {en: Phytophthora blight, hi: फाइटोफ्थोरा झुलसा, ta: பைட்டோப்தோரா கருகல்}
  aliases: [stem blight, taro blight, तना झुलसा]
  group: fungus
  crop_codes: [colocasia, sesame, pigeon_pea]
  prevalence: 2
  symptom_codes: [brown_spots, stem_rot, leaf_drying]
  question:
    en: After heavy rain, are wet brown patches spreading quickly on leaves or stems?
    hi: क्या तेज़ बारिश के बाद पत्तियों या तनों पर गीले भूरे धब्बे तेज़ी से फैल रहे हैं?
    ta: கனமழைக்குப் பின் இலை அல்லது தண்டில் ஈரமான பழுப்புத் திட்டுகள் வேகமாகப் பரவுகின்றனவா?
  practices: [improve_drainage, remove_diseased_leaves]
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [model_written]

- code: tree_fruit_rot
  name: {en: fruit rot, hi: फल सड़न, ta: காய் அழுகல்}
  aliases: [nut rot, pod rot, fal sadan, kai azhugal, பழ அழுகல்]
  group: fungus
  crop_codes: [arecanut, jackfruit, cocoa, coconut, amla]
  prevalence: 2
  leading_crop_codes: [arecanut]
  symptom_codes: [fruit_rot, fruit_drop, mould_growth]
  question:
    en: In wet weather, are young fruits rotting under mould and falling?
    hi: क्या नम मौसम में छोटे फल फफूंद से सड़कर गिर रहे हैं?
    ta: ஈரமான காலத்தில் இளம் காய்கள் பூசணத்துடன் அழுகி உதிர்கின்றனவா?
  practices: [remove_damaged_fruit, open_canopy]
  remedies:
    - {ingredient: bordeaux_mixture}
  sources: [model_written]
