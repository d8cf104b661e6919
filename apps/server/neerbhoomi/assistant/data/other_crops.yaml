# Crops that are recognized by name although they have no guide. Some have crop facts.
- code: apple
  name: {en: apple, hi: सेब, ta: ஆப்பிள்}
  aliases: [seb]
- code: jackfruit
  name: {en: jackfruit, hi: कटहल, ta: பலா}
  aliases: [kathal]
- code: pineapple
  name: {en: pineapple, hi: अनानास, ta: அன்னாசி}
  aliases: [ananas]
- code: strawberry
  name: {en: strawberry, hi: स्ट्रॉबेरी, ta: ஸ்ட்ராபெர்ரி}
- code: peach
  name: {en: peach, hi: आड़ू, ta: பீச்}
- code: pear
  name: {en: pear, hi: नाशपाती, ta: பேரிக்காய்}
- code: custard_apple
  name: {en: custard apple, hi: सीताफल, ta: சீத்தாப்பழம்}
  aliases: [sitafal]
- code: dragon_fruit
  name: {en: dragon fruit, hi: ड्रैगन फ्रूट, ta: டிராகன் பழம்}
- code: pointed_gourd
  name: {en: pointed gourd, hi: परवल, ta: கம்புப்புடலை}
  aliases: [parwal, parval]
- code: isabgol
  name: {en: isabgol, hi: ईसबगोल, ta: இசப்கோல்}
  aliases: [psyllium]
- code: black_pepper
  name: {en: black pepper, hi: काली मिर्च, ta: மிளகு}
  aliases: [kali mirch, pepper]
- code: cardamom
  name: {en: cardamom, hi: इलायची, ta: ஏலக்காய்}
  aliases: [elaichi]
- code: coffee
  name: {en: coffee, hi: कॉफी, ta: காபி}
- code: rubber
  name: {en: rubber, hi: रबर, ta: ரப்பர்}
- code: arecanut
  name: {en: arecanut, hi: सुपारी, ta: பாக்கு}
  aliases: [areca, betel nut, supari]
- code: betel_vine
  name: {en: betel vine, hi: पान, ta: வெற்றிலை}
  aliases: [betel]
- code: cashew
  name: {en: cashew, hi: काजू, ta: முந்திரி}
  aliases: [cashewnut, kaju, munthiri]
- code: oil_palm
  name: {en: oil palm, hi: ऑयल पाम, ta: எண்ணெய்ப் பனை}
- code: jute
  name: {en: jute, hi: जूट, ta: சணல்}
  aliases: [patsan, पटसन]
- code: tobacco
  name: {en: tobacco, hi: तंबाकू, ta: புகையிலை}
  aliases: [tambaku]
- code: mulberry
  name: {en: mulberry, hi: शहतूत, ta: மல்பெரி}
- code: tuberose
  name: {en: tuberose, hi: रजनीगंधा, ta: சம்பங்கி}
  aliases: [rajnigandha]
- code: lablab
  name: {en: lablab, hi: सेम, ta: அவரை}
  aliases: [sem, dolichos, avarai]
- code: sponge_gourd
  name: {en: sponge gourd, hi: गिलकी, ta: நுரைப்பீர்க்கு}
  aliases: [gilki, galka, nenua, नेनुआ]
- code: ash_gourd
  name: {en: ash gourd, hi: पेठा, ta: சாம்பல் பூசணி}
  aliases: [petha]
- code: turnip
  name: {en: turnip, hi: शलजम, ta: டர்னிப்}
  aliases: [shalgam]
- code: yam
  name: {en: yam, hi: जिमीकंद, ta: சேனைக்கிழங்கு}
  aliases: [suran, elephant foot yam, கருணைக்கிழங்கு, सूरन]
- code: napier
  name: {en: napier grass, hi: नेपियर घास, ta: கம்பு நேப்பியர்}
  aliases: [napier]
- code: taramira
  name: {en: taramira, hi: तारामीरा, ta: தாராமீரா}
- code: ajwain
  name: {en: ajwain, hi: अजवाइन, ta: ஓமம்}
  aliases: [carom, ajwayan]
- code: poppy
  name: {en: opium poppy, hi: अफीम, ta: கசகசா}
  aliases: [opium, poppy, afeem]
- code: makhana
  name: {en: makhana, hi: मखाना, ta: மக்கானா}
  aliases: [fox nut]
- code: water_chestnut
  name: {en: water chestnut, hi: सिंघाड़ा, ta: சிங்காரா}
  aliases: [singhada]
- code: ivy_gourd
  name: {en: ivy gourd, hi: कुंदरू, ta: கோவைக்காய்}
  aliases: [kundru, coccinia, kovakkai]
- code: small_millets
  name: {en: small millets, hi: कोदो, ta: சிறுதானியம்}
  aliases: [kodo, kutki, foxtail millet, little millet, thinai, varagu, தினை, வரகு, குதிரைவாலி, tenai, navane]
- code: grass_pea
  name: {en: grass pea, hi: खेसारी, ta: கேசரிப் பருப்பு}
  aliases: [khesari, lathyrus]
- code: jamun
  name: {en: jamun, hi: जामुन, ta: நாவல்}
- code: fig
  name: {en: fig, hi: अंजीर, ta: அத்தி}
  aliases: [anjeer]
- code: walnut
  name: {en: walnut, hi: अखरोट, ta: வால்நட்}
  aliases: [akhrot]
- code: plum
  name: {en: plum, hi: आलूबुखारा, ta: பிளம்ஸ்}
  aliases: [aloo bukhara]
- code: date_palm
  name: {en: date palm, hi: खजूर, ta: பேரீச்சை}
  aliases: [khajur]
- code: tamarind
  name: {en: tamarind, hi: इमली, ta: புளியமரம்}
  aliases: [imli]
- code: cocoa
  name: {en: cocoa, hi: कोको, ta: கோகோ}
- code: chrysanthemum
  name: {en: chrysanthemum, hi: गुलदाउदी, ta: சாமந்தி}
  aliases: [guldaudi, samanthi]
- code: broccoli
  name: {en: broccoli, hi: ब्रोकली, ta: ப்ரோக்கோலி}
- code: eucalyptus
  name: {en: eucalyptus, hi: यूकेलिप्टस, ta: யூகலிப்டஸ்}
- code: round_gourd
  name: {en: tinda, hi: टिंडा सब्ज़ी, ta: டிண்டா}
  aliases: [round gourd, round melon]
- code: lucerne
  name: {en: lucerne, hi: रिजका, ta: குதிரைமசால்}
  aliases: [alfalfa, rijka, rajka, lucern]
- code: oats
  name: {en: oats, hi: जई, ta: ஓட்ஸ்}
  aliases: [oat]
- code: mushroom
  name: {en: mushroom, hi: मशरूम, ta: காளான்}
  aliases: [mashroom, mushrum, masroom, khumbi, kalan]
- code: aloe_vera
  name: {en: aloe vera, hi: एलोवेरा, ta: கற்றாழை}
  aliases: [alovera, alo vera, gwarpatha, ग्वारपाठा]
- code: ashwagandha
  name: {en: ashwagandha, hi: अश्वगंधा, ta: அஸ்வகந்தா}
  aliases: [aswagandha, asgandh]
- code: teak
  name: {en: teak, hi: सागवान, ta: தேக்கு மரம்}
  aliases: [sagwan, sagon, सागौन]
- code: bamboo
  name: {en: bamboo, hi: बांस, ta: மூங்கில்}
- code: apricot
  name: {en: apricot, hi: खुबानी, ta: ஆப்ரிகாட்}
  aliases: [khubani]
- code: gladiolus
  name: {en: gladiolus, hi: ग्लैडियोलस, ta: கிளாடியோலஸ்}
- code: hibiscus
  name: {en: hibiscus, hi: गुड़हल, ta: செம்பருத்தி}
  aliases: [gudhal]
- code: nutmeg
  name: {en: nutmeg, hi: जायफल, ta: ஜாதிக்காய்}
- code: knol_khol
  name: {en: knol khol, hi: गांठ गोभी, ta: நூல்கோல்}
  aliases: [kohlrabi]
- code: poplar
  name: {en: poplar, hi: पॉपलर, ta: பாப்லர்}
  aliases: [popular]
- code: basil
  name: {en: basil, hi: तुलसी, ta: துளசி}
  aliases: [tulsi]
- code: crossandra
  name: {en: crossandra, hi: अबोली, ta: கனகாம்பரம்}
  aliases: [kanakambaram]
- code: curry_leaf
  name: {en: curry leaf, hi: करी पत्ता, ta: கறிவேப்பிலை}
  aliases: [karuveppilai]
- code: nigella
  name: {en: nigella, hi: कलौंजी, ta: கருஞ்சீரகம்}
  aliases: [kalonji]
- code: almond
  name: {en: almond, hi: बादाम, ta: பாதாம்}
  aliases: [badam]
- code: bael
  name: {en: bael, hi: बेलपत्र, ta: வில்வம்}
  aliases: [beal]
- code: amaranth
  name: {en: amaranth, hi: चौलाई, ta: தண்டுக்கீரை}
  aliases: [amaranthus, chaulai]
- code: spine_gourd
  name: {en: spine gourd, hi: ककोड़ा, ta: பழுபாகல்}
  aliases: [kantola]
